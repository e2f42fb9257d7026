import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type StoreProduct = {
  id: string;
  /** The recurring price in major currency units. */
  price: number;
  displayPrice: string;
};

export type StorePurchase = {
  /** The transaction id on iOS, the purchase token on Android. */
  id: string;
  productId: string;
  /** The signed transaction (JWS) on iOS, the purchase token on Android. */
  receipt: string;
  /** Milliseconds since the epoch. */
  purchasedAt: number;
  /** Whether the transaction is finished (iOS) or the purchase acknowledged (Android). */
  isFinished: boolean;
};

/** A promise rejects with the code `unavailable`, `cancelled`, `pending`, `alreadyOwned` or `failed`. */
export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** `replacedPurchaseId` names the subscription that this one replaces. The App Store infers it, and ignores it. */
  purchase(productId: string, replacedPurchaseId: string | null): Promise<StorePurchase>;
  /** The paid purchases that are current or unfinished. Pending payments are excluded. */
  getPurchases(): Promise<StorePurchase[]>;
  finishPurchase(purchaseId: string): Promise<void>;
  /** Refreshes the device's purchase records. On iOS this prompts for credentials. */
  synchronizePurchases(): Promise<void>;
  /** Starts emitting `onPurchaseUpdated`. Later calls have no effect. */
  observePurchases(): void;
  /** A purchase that completed outside `purchase`: an approval, a renewal, a refund or another device's purchase. */
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<StorePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HinowaBilling');

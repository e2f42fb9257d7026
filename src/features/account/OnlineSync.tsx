export function OnlineSync(): null {
  return null;
}

import { useRef, useState, type ReactElement } from 'react';
import { DataSection } from './DataSection';
import { DeviceSection } from './DeviceSection';
import { Select } from './Fields';

const PHONE_SIZES = ['390 × 844', '320 × 568', '430 × 932'];

/** The app runs in a frame, so that its window size and modals are those of a phone. */
export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phoneSize, setPhoneSize] = useState(PHONE_SIZES[0]!);
  const [width, height] = phoneSize.split(' × ');

  return (
    <main className="preview-page">
      <iframe
        ref={frameRef}
        title="Hinowa"
        src={`${location.pathname}?${new URLSearchParams(location.search)}`}
        width={width}
        height={height}
      />
      <aside>
        <h1>Hinowa preview</h1>
        <Select label="Screen" values={PHONE_SIZES} defaultValue={phoneSize} onChange={setPhoneSize} />
        <DataSection />
        <DeviceSection frameRef={frameRef} />
      </aside>
    </main>
  );
}

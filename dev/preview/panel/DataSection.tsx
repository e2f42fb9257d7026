import type { ReactElement } from 'react';
import { BACKGROUNDS } from '@/domain/background';
import { LANGUAGES } from '@/domain/language';
import { HOURS_PER_DAY } from '@/domain/logical-day';
import { PLANS, SCENARIOS } from '../../scenarios/scenario-options';
import { clearPreviewStorage } from '../browser-storage';
import { isScenarioUrl, parsePreviewOptions } from '../preview-options';
import { Checkbox, Select } from './Fields';

const SAVED_DATA = 'my saved data';
const HOURS = Array.from({ length: HOURS_PER_DAY }, (_, hour) => String(hour));

function reloadWithParameter(name: string, value: string | boolean): void {
  const parameters = new URLSearchParams(location.search);
  parameters.set(name, String(value));
  parameters.delete('storage');
  location.search = value === SAVED_DATA ? '' : parameters.toString();
}

async function eraseSavedData(): Promise<void> {
  if (!confirm('Erase everything that you saved in this preview?')) return;
  await clearPreviewStorage();
  location.reload();
}

export function DataSection(): ReactElement {
  const options = parsePreviewOptions(location.search);
  const hasScenario = isScenarioUrl(location.search);

  function bindSelect(name: 'scenario' | 'plan' | 'language' | 'background' | 'dayStartHour') {
    return { defaultValue: String(options[name]), onChange: (value: string) => reloadWithParameter(name, value) };
  }

  return (
    <section>
      <h2>Data</h2>
      <Select
        label="Sample data"
        values={[SAVED_DATA, ...SCENARIOS]}
        {...bindSelect('scenario')}
        defaultValue={hasScenario ? options.scenario : SAVED_DATA}
      />
      {hasScenario ? (
        <>
          <Select label="Plan" values={PLANS} {...bindSelect('plan')} />
          <Select label="Language" values={LANGUAGES} {...bindSelect('language')} />
          <Select label="Background" values={BACKGROUNDS} {...bindSelect('background')} />
          <Select label="Day start hour" values={HOURS} {...bindSelect('dayStartHour')} />
          <Checkbox
            label="12-hour time"
            defaultValue={options.use12h}
            onChange={(value) => reloadWithParameter('use12h', value)}
          />
        </>
      ) : (
        <button onClick={eraseSavedData}>Erase my saved data</button>
      )}
    </section>
  );
}

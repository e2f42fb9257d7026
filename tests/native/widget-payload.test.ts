import { buildWidgetPayload, createWidgetBlock, createWidgetInput } from '../support/widget-factory';
import { ANDROID_SOURCE_DIRECTORY, listMatches, readText } from './project-files';

const swiftSource = readText('ios/HinowaWidget/WidgetPayload.swift');
const kotlinSource = readText(`${ANDROID_SOURCE_DIRECTORY}/java/app/hinowa/widget/WidgetPayload.kt`);

const payload = buildWidgetPayload(createWidgetInput([createWidgetBlock('Work', 9, 12)]));
const day = payload.days[0]!;

describe.each([
  ['WidgetPayload', payload],
  ['WidgetDial', payload.detailedDial],
  ['WidgetPoint', payload.detailedDial.dots[0]!],
  ['WidgetText', payload.detailedDial.texts[0]!],
  ['WidgetDay', day],
  ['WidgetArc', day.arcs[0]!],
  ['WidgetEntry', day.entries[0]!],
  ['WidgetRow', day.entries[0]!.rows[0]!],
])('%s', (typeName, value) => {
  test('has exactly the fields that Swift decodes', () => {
    const [body] = listMatches(swiftSource, new RegExp(`^struct ${typeName}: Decodable \\{([^]+?)^\\}`, 'gm'));
    expect(listMatches(body!, /^ {2}let (\w+):/gm).sort()).toEqual(Object.keys(value).sort());
  });

  test('has every field that Kotlin reads', () => {
    const [body] = listMatches(
      kotlinSource,
      new RegExp(`class ${typeName}\\(json: JSONObject\\) \\{([^]+?)^\\}`, 'gm'),
    );
    expect(Object.keys(value)).toEqual(expect.arrayContaining(listMatches(body!, /json\.get\w+\("(\w+)"/g)));
  });
});

test('both widgets accept the version that the app publishes', () => {
  expect(swiftSource).toContain(`supportedVersion = ${payload.version}\n`);
  expect(kotlinSource).toContain(`PAYLOAD_VERSION = ${payload.version}\n`);
});

import { createIosWidgetHost } from './ios-widget-host';
import { FakeNativeModule } from '../../dev/fakes/fake-native-module';

it.each([
  [{ snapshotJson: '{}' }, '{"snapshotJson":"{}"}'],
  [null, null],
])('passes the publication %j to Swift as %j', async (publication, expectedJson) => {
  const native = new FakeNativeModule();

  await createIosWidgetHost(native.connect()).publishWidgets(publication);

  expect(native.calls).toEqual([['publishWidgets', expectedJson]]);
});

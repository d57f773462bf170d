import { ok } from 'neverthrow';

import { createIosHomeHub } from './ios-home-hub';
import { connectAdapter } from '../../../dev/testing/adapter-fixtures';

it('lists the scenes of each home', async () => {
  const { adapter, native } = connectAdapter(createIosHomeHub);
  const inventories = [
    { homeId: 'H', sceneKeys: ['Wake0A1B2C3D'], otherSceneCount: 4 },
    { homeId: 'I', sceneKeys: [], otherSceneCount: 0 },
  ];
  native.setPayload('listHubScenes', inventories);

  expect(await adapter.listScenes()).toEqual(ok(inventories));
});

it('addresses a scene by its home and key throughout its life', async () => {
  const { adapter, native } = connectAdapter(createIosHomeHub);
  const scene = {
    key: 'K',
    fireAt: 60_000,
    writes: [{ deviceId: 'S', characteristic: 'power', value: 0 }],
  };

  await adapter.installScene('H', scene);
  await adapter.rescheduleScene('H', 'K', 120_000);
  await adapter.removeScene('H', 'K');

  expect(native.calls).toEqual([
    ['installHubScene', 'H', JSON.stringify(scene)],
    ['rescheduleHubScene', 'H', 'K', 120_000],
    ['removeHubScene', 'H', 'K'],
  ]);
});

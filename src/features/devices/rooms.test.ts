import { groupByRoom } from './rooms';
import { createDevice, LAMP } from '../../../dev/testing/home-fixtures';

const createLights = (fieldList) => fieldList.map((fields) => createDevice({ ...LAMP, ...fields }));

it('sorts bedrooms before the other rooms', () => {
  const devices = createLights([{ room: 'Kitchen' }, { room: 'Main bedroom' }, { room: 'Attic' }]);

  const rooms = groupByRoom(devices);

  expect(rooms.map((room) => room.name)).toEqual(['Main bedroom', 'Attic', 'Kitchen']);
});

it('sorts the numbers in device names by value', () => {
  const [room] = groupByRoom(createLights([{ name: 'Spot 10' }, { name: 'Spot 2' }]));

  expect(room.devices.map((device) => device.name)).toEqual(['Spot 2', 'Spot 10']);
});

it('treats every room as a likely bedroom when no name suggests one', () => {
  const rooms = groupByRoom(createLights([{ room: 'Chambre' }, { room: 'Cuisine' }]));

  expect(rooms.map((room) => room.isLikelyBedroom)).toEqual([true, true]);
});

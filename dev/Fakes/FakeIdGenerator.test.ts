import { FakeIdGenerator } from './FakeIdGenerator';

test('returns sequential ids in UUID form', () => {
  const ids = new FakeIdGenerator();

  expect([ids.createId(), ids.createId()]).toEqual([
    '00000000-0000-4000-8000-000000000001',
    '00000000-0000-4000-8000-000000000002',
  ]);
});

test('puts the device number in the first group of an id', () => {
  const ids = new FakeIdGenerator();

  ids.setDeviceNumber(0xabc);

  expect(ids.createId()).toBe('00000abc-0000-4000-8000-000000000001');
});

import { startPracticeServices } from '../../../dev/practice/startPracticeServices';
import { findProgram } from '../../../dev/servers/support/programs';
import { createDeferred } from '../../../src/utils/createDeferred';

test('a missing program is one line, and the next service starts', async () => {
  const report = jest.fn();
  const services = [
    { name: 'First', start: async () => [findProgram('absentd', 'absent')] },
    { name: 'Second', start: async () => ['ready'] },
  ];
  await startPracticeServices(services, report).previewConfig;
  expect(report.mock.calls).toEqual([
    ['First', ['not started: absentd is not installed (package: absent)']],
    ['Second', ['ready']],
  ]);
});

test('stop ends a service that was still starting', async () => {
  const server = { stop: jest.fn() };
  const starting = createDeferred();
  async function start({ stopOnExit }) {
    stopOnExit(await starting.promise);
    return [];
  }
  const services = startPracticeServices([{ name: 'Slow', start }], jest.fn());
  const stopping = services.stop();
  starting.resolve(server);
  await stopping;
  expect(server.stop).toHaveBeenCalledTimes(1);
});

test('a service that continues in the background delays no other', async () => {
  const report = jest.fn();
  function start({ continueInBackground }) {
    continueInBackground();
    return createDeferred().promise;
  }
  const services = [
    { name: 'Slow', start },
    { name: 'Fast', start: async () => ['ready'] },
  ];
  await startPracticeServices(services, report).previewConfig;
  expect(report.mock.calls).toEqual([['Fast', ['ready']]]);
});

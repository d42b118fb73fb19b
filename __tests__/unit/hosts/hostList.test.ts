import {
  filterHosts,
  groupHosts,
  indexHosts,
  listJumpHostCandidates,
} from '../../../src/services/hosts/hostList';

const GROUPS = [
  { id: 'production', name: 'Producción' },
  { id: 'staging', name: 'Staging' },
];

function createHost(name, fields = {}) {
  return {
    id: name,
    name,
    hostname: 'example.com',
    port: 22,
    protocol: 'ssh',
    username: 'root',
    groupId: null,
    jumpHostId: null,
    pinned: false,
    ...fields,
  };
}

function searchHostNames(hosts, query) {
  return filterHosts(indexHosts(hosts, GROUPS), { query }).map(
    entry => entry.host.name,
  );
}

function listSectionKeys(hosts) {
  return groupHosts(indexHosts(hosts, GROUPS), GROUPS).map(
    section => section.key,
  );
}

test('search ignores case, diacritics and surrounding spaces', () => {
  const hosts = [
    createHost('web', { groupId: 'production' }),
    createHost('db'),
  ];
  expect(searchHostNames(hosts, ' PRODUCCION ')).toEqual(['web']);
});

test('search requires every word', () => {
  const hosts = [createHost('web-1', { username: 'ana' }), createHost('web-2')];
  expect(searchHostNames(hosts, 'ana web')).toEqual(['web-1']);
});

test('numbers in names sort by value', () => {
  expect(
    searchHostNames([createHost('web-10'), createHost('web-2')], ''),
  ).toEqual(['web-2', 'web-10']);
});

test('sections are pinned, then groups, then ungrouped', () => {
  const hosts = [
    createHost('a'),
    createHost('b', { groupId: 'staging' }),
    createHost('c', { groupId: 'production' }),
    createHost('d', { pinned: true }),
  ];
  expect(listSectionKeys(hosts)).toEqual([
    'pinned',
    'production',
    'staging',
    'ungrouped',
  ]);
});

test('a host whose group was deleted is ungrouped', () => {
  expect(listSectionKeys([createHost('a', { groupId: 'deleted' })])).toEqual([
    'ungrouped',
  ]);
});

test('jump host candidates exclude hosts that would form a cycle', () => {
  const hosts = [
    createHost('a'),
    createHost('b', { jumpHostId: 'a' }),
    createHost('c', { jumpHostId: 'b' }),
    createHost('d'),
  ];
  expect(listJumpHostCandidates(hosts, 'a').map(host => host.name)).toEqual([
    'd',
  ]);
});

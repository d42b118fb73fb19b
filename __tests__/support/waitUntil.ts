export { waitUntil } from '../../dev/servers/support/waitUntil';

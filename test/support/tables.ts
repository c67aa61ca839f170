export { readTables } from '../../scripts/lib/tableFiles';

import { type DataName, loadData } from '@/dev/loadData';
import { preparedData } from '@/test/e2e/support/preparedData';

// A script of its own, so that the server's code is loaded by tsx, as it is when deployed.
const name = process.argv[2] as DataName;
void loadData(name, preparedData(name));

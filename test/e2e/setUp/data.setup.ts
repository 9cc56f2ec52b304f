import { execFileSync } from 'node:child_process';
import { test as setUp } from '@/test/e2e/support/test';

setUp('import the data and cut its tiles', ({ data }) => {
  execFileSync('npx', ['tsx', require.resolve('./loadData'), data]);
});

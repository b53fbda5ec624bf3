import { runBacktest } from './backtest/runBacktest';
import { runCommand } from './support/commandLine';

void runCommand('npm run --silent backtest -- FILE --team TEAM --output-file OUT.csv [--value-table TABLE.csv]', runBacktest);

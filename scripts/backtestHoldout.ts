import { runHoldout } from './backtest/runHoldout';
import { runCommand } from './support/commandLine';

void runCommand('npm run --silent backtest:holdout -- FILE --test-months YYYY-MM[,YYYY-MM...]', runHoldout);

import { describeStep, markTopOfOrder, moveSlotUp } from '../../../src/domain/game';
import type { BattingOrder } from '../../../src/domain/model';
import { GameBuilder } from '../../builders/GameBuilder';

test.each<[string, (order: BattingOrder) => BattingOrder]>([
    ['Top of the order: ', markTopOfOrder],
    ['Now batting: ', (order) => moveSlotUp(order, 2)],
    ['Order changed, at bat: ', (order) => moveSlotUp(order, 1)],
])('a change of the order is described as "%s"', (expectedText, changeOrder) => {
    const builder = new GameBuilder().recordPlays('out', 'out');
    builder.runCommand({ kind: 'changeOrder', order: changeOrder(builder.state.order) });
    expect(describeStep(builder.database, builder.replay.steps.at(-1)!)).toContain(expectedText);
});

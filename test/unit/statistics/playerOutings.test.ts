import { removeGame } from '../../../src/domain/game';
import {
    createGameOuting,
    listHitterAppearances,
    listPitcherOutings,
    listPreviousGameOutings,
    splitByTimeThroughOrder,
} from '../../../src/domain/statistics';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildDatabase, buildLineup, buildPitcher } from '../../builders/records';

const pitcher = buildPitcher();
const lineup = buildLineup();

function chartGames(dates: string[]) {
    let database = buildDatabase();
    for (const date of dates) database = new GameBuilder({ database, pitcher, lineup, date }).recordPlays('out').endGame().database;
    return database;
}

test('outings and appearances are listed oldest first within an inclusive range', () => {
    const database = chartGames(['2027-01-05', '2027-01-01', '2027-01-03', '2027-01-06']);
    const range = { from: '2027-01-03', to: '2027-01-05' };
    expect(listPitcherOutings(database, pitcher.id, range).map(({ date }) => date)).toEqual([range.from, range.to]);
    expect(listHitterAppearances(database, lineup[0]!.id, range).map(({ game }) => game.date)).toEqual([range.from, range.to]);
    expect(listHitterAppearances(database, lineup[1]!.id)).toEqual([]);
});

test('the index follows a pitch, its undo and the deletion of its game', () => {
    const builder = new GameBuilder({ database: chartGames(['2027-01-01']), pitcher, lineup });
    const countOutings = () => listPitcherOutings(builder.database, pitcher.id).length;
    expect(countOutings()).toBe(1);
    builder.recordPitch('ball');
    expect(countOutings()).toBe(2);
    builder.undoEntry();
    expect(countOutings()).toBe(1);
    builder.recordPitch('ball').applyChanges(removeGame(builder.database, builder.gameId));
    expect(countOutings()).toBe(1);
});

test('previous games include the first game of a doubleheader and nothing later', () => {
    const database = chartGames(['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-03', '2027-01-04']);
    const listPreviousGames = (gameIndex: number) =>
        listPreviousGameOutings(database, createGameOuting(database, database.games[gameIndex]!, pitcher.id), 2).map(
            ({ game }) => game
        );
    expect(listPreviousGames(0)).toEqual([]);
    expect(listPreviousGames(2)).toEqual(database.games.slice(0, 2));
    expect(listPreviousGames(3)).toEqual(database.games.slice(1, 3));
});

test('times through the order follow a 12-hitter lineup and start again for a reliever', () => {
    const reliever = buildPitcher();
    const builder = new GameBuilder({ pitcher, lineup: buildLineup(12) }).recordPlays(...Array<'1B'>(38).fill('1B'));
    builder.changePitcher(reliever).recordPlays('out', 'out');
    const countBatters = (pitcherId: string) =>
        splitByTimeThroughOrder(createGameOuting(builder.database, builder.game, pitcherId)).map(
            (split) => split.chargedAppearances.length
        );
    expect(countBatters(pitcher.id)).toEqual([12, 12, 14]);
    expect(countBatters(reliever.id)).toEqual([2, 0, 0]);
});

import { runTask } from '../../../src/domain/task';
import { openPastedText } from '../../../src/importers/openText';
import { readRosterLines } from '../../../src/importers/roster/readRosterLines';
import { UNNAMED_OPPONENT } from '../../../src/importers/sources/ImportSource';
import { buildDatabase, buildHitter, buildPitcher } from '../../builders/records';
import { runImport } from './runImport';

const GAMECHANGER_EXPORT = `"","","","Batting","","Pitching","","","",""
"Number","Last","First","GP","FB%","IP","#P","BS","FB","CB"
"12","Lee","Sam","5","20.0","7.0","116","0","80","36"
"00","Park","Eli","5","-","0.0","0","0","0","0"
"Totals","","","5","20.0","7.0","116","0","80","36"
"","","","","","","","","",""
"Glossary","","","GP=Games played","FB%=Fly balls","IP=Innings","#P=Pitches","BS=Blown saves","FB=Fastballs","CB=Curveballs"`;

test.each([
    ['12 Sam Lee L', '12', 'Sam Lee', 'L', 'L'],
    ['#7  Eli Park', '7', 'Eli Park', null, null],
    ['Sam Lee #12 (s)', '12', 'Sam Lee', 'S', 'S'],
    ['00, Lee, Sam, R/L', '00', 'Lee, Sam', 'R', 'L'],
    ['3\tJ.R. O’Neil\tLHP', '3', 'J.R. O’Neil', 'L', 'L'],
    ['12 - Sam Lee - Right', '12', 'Sam Lee', 'R', 'R'],
    ['12\tSam Lee\tL\tR', '12', 'Sam Lee', 'L', 'R'],
    ['12 Sam Lee SS L', '12', 'Sam Lee', 'L', 'L'],
    ['Sam L.', '', 'Sam L.', null, null],
    ['12 L', '12', '', 'L', 'L'],
])('the line "%s" is read', (line, jerseyNumber, name, bats, throws) => {
    expect(runTask(readRosterLines(line)).entries).toMatchObject([{ jerseyNumber, name, bats, throws }]);
});

test('pasted hitters join the named team, and lines that add nobody are reported', () => {
    const { database, issues } = runImport(openPastedText('Lineup:\n12 Sam Lee L\n\n7\n12 sam lee\n???'), {
        role: 'hitter',
        opponentNames: new Map([[UNNAMED_OPPONENT, 'Owls']]),
    });
    expect(database.hitters).toMatchObject([
        { name: 'Sam Lee', bats: 'L', teamName: 'Owls' },
        { name: '#7', jerseyNumber: '7' },
    ]);
    expect(issues).toMatchObject([
        { reason: 'Not a player', rowNumbers: [1, 6] },
        { reason: 'Listed twice', rowNumbers: [5] },
    ]);
});

test('a roster names the hitter who was known only by his number', () => {
    const hitter = buildHitter({ name: '#12', jerseyNumber: '12' });
    const { database } = runImport('Team,#,Player\nOwls,12,Sam Lee', {
        role: 'hitter',
        database: buildDatabase({ hitters: [hitter] }),
    });
    expect(database.hitters).toEqual([{ ...hitter, name: 'Sam Lee' }]);
});

test.each([
    ['a header row', 'No.;Name;B/T\n12;Sam Lee;R/L'],
    ['no header row', '12,Sam Lee,L'],
    ['plain lines', '12 Sam Lee L\n'],
])('a roster file with %s adds its pitcher once', (_description, text) => {
    const { database } = runImport(text);
    expect(database.pitchers).toMatchObject([{ name: 'Sam Lee', jerseyNumber: '12', throws: 'L', pitchLimit: 85 }]);
    expect(runImport(text, { database }).database).toEqual(database);
});

test('a file with only a column of names is a roster', () => {
    expect(runImport('Name\nSam Lee\nEli Park').database.pitchers).toMatchObject([{ name: 'Sam Lee' }, { name: 'Eli Park' }]);
});

test('GameChanger’s season export gives its players without the totals and glossary', () => {
    const { session, database } = runImport(GAMECHANGER_EXPORT);
    expect(session.document.formatName).toBe('GameChanger roster');
    expect(database.pitchers).toMatchObject([
        { name: 'Sam Lee', arsenal: ['FB4', 'CB'] },
        { name: 'Eli Park', jerseyNumber: '00' },
    ]);
    expect(runImport(GAMECHANGER_EXPORT, { omitsNonPitchers: true }).database.pitchers).toMatchObject([{ name: 'Sam Lee' }]);
});

test('an imported pitcher takes the rule set that the whole roster shares', () => {
    const pitchers = ['Eli Park', 'Max Cole'].map((name) => buildPitcher({ name, restRuleSetId: 'league-rules' }));
    const { database } = runImport(openPastedText('12 Sam Lee L'), { role: 'pitcher', database: buildDatabase({ pitchers }) });
    expect(database.pitchers[2]).toMatchObject({ name: 'Sam Lee', restRuleSetId: 'league-rules' });
});

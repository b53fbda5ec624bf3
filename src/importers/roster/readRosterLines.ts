import { ROW_BATCH_SIZE, visitInBatches, type Task } from '../../domain/task';
import { parseHand } from '../formats/vocabulary';
import { cleanName } from '../names';
import { RowIssueLog } from '../RowIssueLog';
import { hasNameColumn, type Roster, type RosterEntry } from './readRoster';

/** A comma is kept only between two words, as in "Lee, Sam". */
const SEPARATOR_PATTERN = /["\t;|•*]|(?:^|\s)[-–—]\s|,(?=\s*(?:[#\d]|\S\s*(?:[/,]|$)|$))/g;
const NUMBER_PATTERN = /(?:^|\s)\(?#?(\d{1,3})[.,):]?(?:\s|$)|^#?(\d{1,3}),/;
const POSITION_PATTERN = /\s(?:[123]B|SS|[LCRO]F|IN?F|DH|UTIL)(?:\/\w{1,3})*(?=\s|$)/g;
const HANDS_PATTERN = /(?:^|\s)\(?([LRS]|[LR]H[BHP]?|left|right|switch)(?:[\s/]+([LR]))?\)?$/i;
/** Matches a heading, or a line with no letters. */
const NON_NAME_PATTERN = /^[\s!-@]*$|:$/;

function parseRosterLine(line: string, rowNumber: number): RosterEntry | null {
    const words = cleanName(line.replace(SEPARATOR_PATTERN, ' '));
    const [, spacedNumber, jerseyNumber = spacedNumber ?? ''] = NUMBER_PATTERN.exec(words) ?? [];
    const nameAndHands = words.replace(NUMBER_PATTERN, ' ').replace(POSITION_PATTERN, '').trim();
    const [, bats = '', throws = bats] = HANDS_PATTERN.exec(nameAndHands) ?? [];
    const name = cleanName(nameAndHands.replace(HANDS_PATTERN, '').replace(/,\s*$/, ''));
    if (name === '' ? jerseyNumber === '' : NON_NAME_PATTERN.test(name)) return null;
    return {
        rowNumber,
        name,
        jerseyNumber,
        teamName: '',
        bats: parseHand(bats),
        throws: parseHand(throws),
        arsenal: [],
        hasPitched: null,
    };
}

/** Reads one player a line: "12 Sam Lee L", "Sam Lee #12", "12, Sam Lee, R/L". Two hands are bats, then throws. */
export function* readRosterLines(text: string): Task<Roster> {
    const issueLog = new RowIssueLog();
    const entries: RosterEntry[] = [];
    yield* visitInBatches([...text.split(/\r\n?|\n/).entries()], ROW_BATCH_SIZE, ([index, line]) => {
        if (line.trim() === '' || (entries.length === 0 && hasNameColumn([line]))) return;
        const entry = parseRosterLine(line, index + 1);
        if (entry) entries.push(entry);
        else issueLog.addRow('skipped', 'Not a player', index + 1);
    });
    return { entries, issues: issueLog.listIssues() };
}

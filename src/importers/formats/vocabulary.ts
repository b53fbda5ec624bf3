import type { PlayKind } from '../../domain/game';
import type { EntryResult } from '../../domain/labels';
import type { Bats, BattedBallType, PitchType, RunnerCause } from '../../domain/model';
import { toKey } from '../csv/cells';

/** An automatic call changes the count and is not a pitch. */
export type RowResult = EntryResult | 'automaticBall' | 'automaticStrike';

/** Returns a parser for the values of `patterns`. Each pattern matches a whole comparison key; the first match wins. */
function createVocabulary<Value extends string>(patterns: Partial<Record<Value, RegExp>>): (text: string) => Value | null {
    const entries = (Object.entries(patterns) as [Value, RegExp][]).map(([value, { source }]) => ({
        value,
        pattern: new RegExp(`^(?:${source})$`),
    }));
    return (text) => {
        const key = toKey(text);
        return entries.find(({ pattern }) => pattern.test(key))?.value ?? null;
    };
}

export const parsePitchType = createVocabulary<PitchType>({
    FB4: /fb4?|ff|fa|4s(fb)?|fast(ball)?|heater|(fastball)?(four|4)seam(er|fastball|fb)?/,
    FB2: /fb2|ft|si|snk|2s(fb)?|sinker|(fastball)?(one|two|2)seam(er|fast?ball|fb)?/,
    CUT: /fc|ct|cut(ter|fastball)?/,
    SL: /sld?|st|sv|sw|slider|sweeper|slurve/,
    CB: /cb|cu|cv|crv|kc|cs|(knuckle|slow)?curve(ball)?|breaking(ball)?/,
    CH: /chg?|sc|change(up)?|circlechange|offspeed|screwball/,
    SPL: /spl?|fs|fo|split(ter|finger(fastball)?)?|fork(ball)?/,
    KN: /kn|knuckle(r|ball)?/,
    OTHER: /other|oth?|ep|eephus|po|pitchout|in|ab|un|unknown|untagged|nottracked/,
});

export const parseResult = createVocabulary<RowResult>({
    ball: /b|ball(called|in(the)?dirt|intentional)?|(called|blocked|intent|intentional|passed)ball|pitchout|wildpitch/,
    calledStrike: /c|cs|called(strike)?|looking|strike(called|looking|taken)?/,
    swingingStrike:
        /s[smw]?|whiff|miss|(strike)?swing(ing|(and)?miss)?|swinging(strike(blocked)?|pitchout)|(bunt)?foultip|missedbunt/,
    foul: /f|(strike)?foul(ball((not)?fieldable)?|bunt|pitchout)?/,
    hitByPitch: /hbp|hitbypitch|hitbatter/,
    inPlay: /x|b?ip|(strike|ball)?inplay.*|hitintoplay.*|contact/,
    automaticBall: /auto(matic)?ball.*/,
    automaticStrike: /auto(matic)?strike.*/,
});

/** `incomplete` stands for an event on the bases, after which the plate appearance continues or is cut short. */
const parsePlayName = createVocabulary<PlayKind>({
    K: /k[cls]?|ꓘ|so|k(looking|swinging)|str[iu]c?ke?out.*/,
    BB: /i?bb|(intent|intentional)?walk|baseonballs/,
    HBP: /hbp|hitbypitch|hitbatter/,
    '1B': /1b|(bunt|infield)?single|(base)?hit/,
    '2B': /2b|(groundrule)?double/,
    '3B': /3b|triple/,
    HR: /hr|homer(un)?/,
    ROE: /roe|e\d?|(field(ing)?|throwing|reached(on)?)?error/,
    out: /(ground|fly|line|pop|foul|field|force|bunt)?out|[gfl]o|popup|infieldfly|[gflpu][1-9]|[1-9][1-6u]|batters?interference/,
    fieldersChoice: /fc|(reachedon)?fielders?choice(out)?/,
    doublePlay: /(gi?)?dp|(groundedinto|sacbunt)?doubleplay|[1-9][1-6]3/,
    triplePlay: /tp|tripleplay/,
    sacrificeBunt: /sh|sac(rifice)?(bunt)?/,
    sacrificeFly: /sf|sac(rifice)?fly/,
    sacrificeFlyDoublePlay: /sacflydoubleplay/,
    droppedThirdStrike: /d3k|drop(ped)?(third|3rd)strike/,
    interference: /ci|catchers?int.*/,
    incomplete:
        /incomplete|(stolenbase|caughtstealing|pick(ed)?off).*|wildpitch|passedball|balk|other(out|advance)|truncatedpa|gameadvisory/,
});

const PLAY_DETAIL_PATTERN = /^in ?play\W+|\(s\)|\s(?:on a|to)\s.*/gi;

/** Ignores the details around the play's name, as in "In play, out(s)" or "Single on a Line Drive". */
export function parsePlay(text: string): PlayKind | null {
    return parsePlayName(text.replace(PLAY_DETAIL_PATTERN, ''));
}

export const parseRunnerOut = createVocabulary<RunnerCause>({
    caughtStealing: /caughtstealing.*/,
    pickoff: /pick(ed)?off(?!error).*/,
    thrownOut: /otherout|strikeoutdoubleplay/,
});

export const parseHand = createVocabulary<Bats>({
    L: /l(h[bhp]?)?|left(y|handed)?/,
    R: /r(h[bhp]?)?|right(y|handed)?/,
    S: /s|sh|b|both|switch(hitter)?/,
});

export const parseBattedBallType = createVocabulary<BattedBallType>({
    groundBall: /ground(ball|out)/,
    lineDrive: /line(drive|out)/,
    flyBall: /fly(ball|out)/,
    popUp: /pop(up|out)|infieldfly/,
    bunt: /bunt.*/,
});

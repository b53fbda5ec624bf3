export type PlayerKind = 'pitcher' | 'hitter';

export const ADD_PITCHER_HREF = '/roster/pitchers?add=true';

export const ROSTER_IMPORT_HREFS = { pitcher: '/import', hitter: '/import?as=hitters' } as const;

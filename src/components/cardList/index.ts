export * from './ActionCard';
export * from './ActionMenuButton';
export * from './ActionMenuSheet';
export * from './CardBadge';
export * from './CardList';

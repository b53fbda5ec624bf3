export * from './ActionCard';
export * from './ActionMenuButton';
export * from './CardBadge';
export * from './CardList';

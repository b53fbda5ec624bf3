export * from './builtInPlans';

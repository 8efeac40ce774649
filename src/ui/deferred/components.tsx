// A phone has the whole bundle on disk, so it imports the chunk statically.
export * from './chunk';

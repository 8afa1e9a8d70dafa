import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 8920 });

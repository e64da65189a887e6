import fc from 'fast-check';

import { disposeTestRuntimes } from './runtimeRegistry';

fc.configureGlobal({ seed: 20270112 });

afterEach(disposeTestRuntimes);

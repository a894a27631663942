#!/usr/bin/env node
import { dirname } from 'node:path';

import { runCommand } from './command';

// Bundled into dist/bin.
void runCommand(() => dirname(__dirname));

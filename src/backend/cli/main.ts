#!/usr/bin/env node
import { keepHeapSmall } from './memory';

// Before anything else loads: loading alone grows the heap to its limit.
keepHeapSmall();
void import('./run');

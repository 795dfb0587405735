import { z } from 'zod';

// The page's content policy forbids the code that zod would otherwise compile at run time.
z.config({ jitless: true });

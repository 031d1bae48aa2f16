// Importing the library here registers its afterEach hook first, so that the
// tree unmounts before createTestPlatform closes the database.
import { configure } from '@testing-library/react-native';

// A lazily imported component compiles on first use, which can take
// longer than the default second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

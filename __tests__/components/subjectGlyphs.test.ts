import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { subjectGlyphs } from '../../src/components/subjectGlyphs';

test('each subject icon has the code point that its font gives it', () => {
  expect(MaterialCommunityIcons.glyphMap).toMatchObject(subjectGlyphs);
});

// Writes the part of the Material Design Icons glyph map that src/ names.
// The whole map, with over 7,000 names, would add about 0.17 MB of bytecode.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

const SOURCE_DIRECTORY = 'src';
const OUTPUT_PATH = 'src/assets/iconGlyphs.json';
const QUOTED_NAME = /(?<=['"])[a-z0-9-]+(?=['"])/g;

const quotedNames = new Set(
  readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => /\.tsx?$/.test(path))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .flatMap(source => source.match(QUOTED_NAME) ?? []),
);
const usedGlyphs = Object.fromEntries(
  Object.entries(glyphMap).filter(([name]) => quotedNames.has(name)),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(usedGlyphs, null, 2)}\n`);

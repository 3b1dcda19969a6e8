//! Checks the imports between the top-level modules of `src/`.

use std::collections::{BTreeMap, BTreeSet};
use std::fs;
use std::path::Path;

/// Returns the first segment of each `crate::` path in the file or directory at `path`.
fn find_imported_modules(path: &Path) -> BTreeSet<String> {
    if path.is_dir() {
        return fs::read_dir(path)
            .unwrap()
            .flat_map(|entry| find_imported_modules(&entry.unwrap().path()))
            .collect();
    }
    let source = fs::read_to_string(path).unwrap();
    assert!(
        !source.contains("crate::{"),
        "{path:?} must have one `use` for each top-level module"
    );
    let is_separator = |character: char| !character.is_alphanumeric() && character != '_';
    source
        .split("crate::")
        .skip(1)
        .filter_map(|text| text.split(is_separator).next().map(str::to_owned))
        .collect()
}

#[test]
fn top_level_modules_have_no_import_cycle() {
    let mut imports = BTreeMap::new();
    for entry in fs::read_dir(concat!(env!("CARGO_MANIFEST_DIR"), "/src")).unwrap() {
        let path = entry.unwrap().path();
        let module = path.file_stem().unwrap().to_str().unwrap().to_owned();
        let mut imported_modules = find_imported_modules(&path);
        imported_modules.remove(&module);
        imports.insert(module, imported_modules);
    }

    // Removing each module that imports no remaining one leaves only cycles and their importers.
    while let Some((module, _)) = imports
        .iter()
        .find(|(_, imported)| !imported.iter().any(|name| imports.contains_key(name)))
    {
        imports.remove(&module.clone());
    }

    assert!(imports.is_empty(), "{imports:#?}");
}

use std::fs;

use street_fixtures::{ExtractBuilder, ExtractWriter, VILLAGE_PATH, create_coordinate};
use turas_streets::{Extract, ExtractError, build_network, read_extract};

use crate::support::list_streets;

fn read_bytes(bytes: &[u8]) -> Result<Extract, ExtractError> {
    let path = ExtractBuilder::new().write_file();
    fs::write(&path, bytes).unwrap();
    read_extract(&path)
}

#[test]
fn reads_a_file_written_by_osmium() {
    let extract = read_extract(VILLAGE_PATH.as_ref()).unwrap();

    assert_eq!(
        list_streets(&build_network(&[extract], &[])),
        [
            ("Bóthar an tSéipéil", 180),
            ("Main Street", 510),
            ("R999", 450),
            ("Road off Main Street", 400)
        ]
    );
}

#[test]
fn rejects_a_file_truncated_at_any_byte() {
    let bytes = fs::read(VILLAGE_PATH).unwrap();

    for length in 0..bytes.len() {
        assert!(read_bytes(&bytes[..length]).is_err(), "{length} bytes");
    }
}

#[test]
fn rejects_a_partial_block_after_complete_roads() {
    let bytes = fs::read(VILLAGE_PATH).unwrap();

    for length in 1..40 {
        let error = read_bytes(&[&bytes, &bytes[..length]].concat()).unwrap_err();

        assert!(matches!(error, ExtractError::Corrupt { offset } if offset == bytes.len() as u64));
    }
}

#[test]
fn rejects_other_formats() {
    for bytes in [
        &b""[..],
        b"<?xml version='1.0'?><osm></osm>",
        b"PK\x03\x04",
        &[0; 64],
    ] {
        assert!(matches!(read_bytes(bytes), Err(ExtractError::WrongFormat)));
    }
}

#[test]
fn keeps_the_parts_of_a_way_on_both_sides_of_missing_nodes() {
    let mut writer = ExtractWriter::create();
    for (id, east_m) in [(2, 0), (3, 50), (5, 150), (6, 200)] {
        writer.write_node(id, create_coordinate((east_m, 0)), &[]);
    }
    writer.write_way(
        1,
        &[1, 2, 3, 4, 5, 6, 7],
        &[
            ("highway".into(), "primary".into()),
            ("ref".into(), "R1".into()),
        ],
    );

    let extract = read_extract(&writer.finish()).unwrap();

    assert_eq!(list_streets(&build_network(&[extract], &[])), [("R1", 100)]);
}

#[test]
fn merges_overlapping_files_whose_ids_collide() {
    let west = ExtractBuilder::new()
        .street("Main Street", &[(0, 0), (100, 0), (200, 0)])
        .street("West Lane", &[(0, 0), (0, 80)]);
    let east = ExtractBuilder::new()
        .street("East Lane", &[(300, 0), (300, 60)])
        .street("Main Street", &[(300, 0), (200, 0), (100, 0)]);

    let extracts = [west, east].map(|builder| read_extract(&builder.write_file()).unwrap());

    assert_eq!(
        list_streets(&build_network(&extracts, &[])),
        [("East Lane", 60), ("Main Street", 300), ("West Lane", 80)]
    );
}

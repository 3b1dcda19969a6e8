use itertools::Itertools;
use street_fixtures::ExtractBuilder;
use turas_streets::{Network, PreviousNetwork, PreviousSection, inherit_ids};

use crate::support::{get_street, import_network};

fn create_original() -> ExtractBuilder {
    ExtractBuilder::new()
        .street("Main Street", &[(0, 0), (180, 0), (360, 0)])
        .street("Back Street", &[(0, 20), (180, 20)])
        .street("Cross Street", &[(180, 0), (180, 20), (180, 110)])
}

/// Returns the original network, and that of `newer` with inherited ids.
fn reimport_network(newer: ExtractBuilder) -> (Network, Network) {
    let original = import_network(&create_original());
    let names = original
        .streets
        .iter()
        .map(|street| (street.id, street.name.short.clone()));
    let sections = original.sections.iter().map(|section| PreviousSection {
        id: section.id,
        street_id: section.street_id,
        line: section.line.clone(),
        retired_by_import_id: None,
    });
    let previous = PreviousNetwork {
        street_names: names.collect(),
        sections: sections.collect(),
    };
    let mut network = import_network(&newer);
    inherit_ids(&mut network, &previous);
    (original, network)
}

/// Returns the street's id, followed by those of its sections.
fn list_ids(network: &Network, name: &str) -> Vec<i32> {
    let street_id = get_street(network, name).id;
    let sections = network
        .sections
        .iter()
        .filter(|section| section.street_id == street_id);
    std::iter::once(street_id)
        .chain(sections.map(|section| section.id).sorted())
        .collect()
}

#[test]
fn changes_nothing_for_the_same_extract() {
    let (original, network) = reimport_network(create_original());

    assert_eq!(network, original);
}

#[test]
fn keeps_ids_when_ways_are_renumbered_reversed_and_moved() {
    let (original, network) = reimport_network(
        ExtractBuilder::new()
            .street("Cross Street", &[(184, 116), (184, 26), (184, 6)])
            .street("Back Street", &[(184, 26), (4, 26)])
            .street("Main Street", &[(364, 6), (184, 6), (4, 6)]),
    );

    for name in ["Main Street", "Back Street", "Cross Street"] {
        assert_eq!(
            list_ids(&network, name),
            list_ids(&original, name),
            "{name}"
        );
    }
}

#[test]
fn keeps_the_ids_of_a_renamed_street() {
    let (original, network) =
        reimport_network(ExtractBuilder::new().street("An Cúlbhóthar", &[(0, 20), (180, 20)]));

    assert_eq!(
        list_ids(&network, "An Cúlbhóthar"),
        list_ids(&original, "Back Street")
    );
}

#[test]
fn links_the_smaller_part_of_a_split_section_to_the_larger() {
    let (original, network) = reimport_network(
        ExtractBuilder::new()
            .street("Main Street", &[(0, 0), (20, 0)])
            .street("Main Street", &[(20, 0), (90, 0)]),
    );

    let sections = network
        .sections
        .iter()
        .sorted_by_key(|section| section.calculate_length_m() as i32);
    let (smaller, larger) = sections.collect_tuple().unwrap();
    assert!(list_ids(&original, "Main Street")[1..].contains(&larger.id));
    assert_eq!(smaller.predecessor_id, Some(larger.id));
    assert_eq!(smaller.id, original.sections.len() as i32 + 1);
}

#[test]
fn leaves_the_id_of_a_split_street_with_its_name() {
    let (original, network) = reimport_network(
        ExtractBuilder::new()
            .street("Main Street", &[(0, 0), (120, 0)])
            .street("Upper Main Street", &[(120, 0), (360, 0)]),
    );

    let original_id = get_street(&original, "Main Street").id;
    assert_eq!(get_street(&network, "Main Street").id, original_id);
    assert_eq!(
        get_street(&network, "Upper Main Street").predecessor_id,
        Some(original_id)
    );
}

#[test]
fn does_not_give_a_new_street_the_id_of_a_removed_one_that_it_crosses() {
    let (_, network) =
        reimport_network(ExtractBuilder::new().street("New Lane", &[(300, -30), (300, 30)]));

    let street = get_street(&network, "New Lane");
    assert_eq!((street.id, street.predecessor_id), (4, None));
}

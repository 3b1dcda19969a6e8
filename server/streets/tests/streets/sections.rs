use street_fixtures::ExtractBuilder;

use crate::support::{import_network, sum_length_m};

fn list_section_lengths_m(builder: ExtractBuilder) -> Vec<i32> {
    let sections = import_network(&builder).sections;
    let mut lengths_m: Vec<_> = sections
        .iter()
        .map(|section| sum_length_m([section]))
        .collect();
    lengths_m.sort();
    lengths_m
}

#[test]
fn cuts_a_long_road_into_equal_sections() {
    let builder = ExtractBuilder::new().street("Main Street", &[(0, 0), (10, 0), (10, 230)]);

    assert_eq!(list_section_lengths_m(builder), [80, 80, 80]);
}

#[test]
fn cuts_roads_at_junctions_but_not_at_bridges() {
    let builder = ExtractBuilder::new()
        .street("Main Street", &[(0, 0), (30, 0), (90, 0)])
        .street("Cross Street", &[(30, -10), (30, 0), (30, 20)])
        .street("High Road", &[(60, -40), (60, 40)]);

    assert_eq!(list_section_lengths_m(builder), [10, 20, 30, 60, 80]);
}

#[test]
fn counts_a_repeated_node_or_a_retraced_leg_once() {
    let builder = ExtractBuilder::new().street("Main Street", &[(0, 0), (0, 0), (40, 0), (0, 0)]);

    assert_eq!(list_section_lengths_m(builder), [40]);
}

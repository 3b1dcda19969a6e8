use chrono::{DateTime, TimeDelta};
use geo::{Coord, Densify, LineString};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::{
    plane::{encode_points, translate_point},
    privacy::{PrivacyZone, Segment, assign_zones, find_endpoints},
    shape::build_route_shape,
};
use crate::domain::geometry::{EARTH, calculate_distance_m, calculate_length_m, decode_polyline};

const HOME: Coord = Coord { x: -9.05, y: 53.27 };
const HOME_ZONE: PrivacyZone = PrivacyZone { center: HOME };

fn create_line(origin: Coord, offsets_m: &[(f64, f64)]) -> LineString {
    offsets_m
        .iter()
        .map(|&(east, north)| translate_point(origin, east, north))
        .collect()
}

fn create_eastward_line(offsets_m: &[f64]) -> LineString {
    offsets_m
        .iter()
        .map(|&east| translate_point(HOME, east, 0.0))
        .collect()
}

/// Creates a segment that lasts 1,000 seconds.
fn create_segment(start_seconds: i64, lines: Vec<LineString>) -> Segment {
    let started_at = DateTime::UNIX_EPOCH + TimeDelta::seconds(start_seconds);
    Segment {
        started_at,
        ended_at: started_at + TimeDelta::seconds(1000),
        lines,
    }
}

/// Measures along the encoded legs, independently of the planar geometry under test.
fn measure_min_distance_m(lines: &[LineString], target: Coord) -> f64 {
    lines
        .iter()
        .map(|line| decode_polyline(&encode_points(line.clone())).unwrap())
        .flat_map(|line| EARTH.densify(&line, 5.0))
        .map(|point| calculate_distance_m(point, target))
        .fold(f64::INFINITY, f64::min)
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn no_public_coordinate_is_within_200_m_of_the_ends(
        lat in -84.0..84.0,
        lng in prop_oneof![-180.0..180.0, 179.995..180.0],
        offsets_m in prop::collection::vec((-700.0..700.0, -700.0..700.0), 2..70),
    ) {
        let line = create_line(Coord { x: lng, y: lat }, &offsets_m);
        let ends = [line.0[0], line.0[offsets_m.len() - 1]];
        let endpoints = find_endpoints(&[create_segment(0, vec![line.clone()])]);

        let shape = build_route_shape(&[line], &assign_zones(&endpoints, &mut Vec::new()));

        let public_lines = shape.map_or(Vec::new(), |shape| [shape.lines, shape.overview_lines].concat());
        for end in ends {
            prop_assert!(measure_min_distance_m(&public_lines, end) >= 200.0);
        }
    }
}

#[test]
fn clips_a_long_leg_that_has_no_vertex_inside_the_zone() {
    let shape = build_route_shape(&[create_eastward_line(&[-900.0, 900.0])], &[HOME_ZONE]).unwrap();

    let lengths_m: Vec<_> = shape
        .lines
        .iter()
        .map(|line| calculate_length_m(line) as i32)
        .collect();
    assert_eq!(lengths_m, [649, 649]);
}

#[test]
fn simplification_does_not_move_a_line_into_the_zone() {
    let laps_m: Vec<_> = (0..2000)
        .map(|step| (f64::from(step) / 100.0).sin_cos())
        .map(|(east, north)| (275.0 * east, 275.0 * north))
        .collect();

    let shape = build_route_shape(&[create_line(HOME, &laps_m)], &[HOME_ZONE]).unwrap();

    let min_distance_m = measure_min_distance_m(&shape.overview_lines, HOME);
    assert!((250.0..251.0).contains(&min_distance_m), "{min_distance_m}");
}

#[test]
fn route_inside_its_zone_has_no_shape() {
    assert!(build_route_shape(&[create_eastward_line(&[0.0, 240.0, 0.0])], &[HOME_ZONE]).is_none());
}

#[test]
fn route_across_the_antimeridian_has_narrow_bounds() {
    let line = LineString::from(vec![(-179.99, -16.8), (179.99, -16.8)]);

    let bounds = build_route_shape(&[line], &[]).unwrap().bounds;

    assert!((bounds.west - 179.99).abs() < 1e-9 && (bounds.east - 180.01).abs() < 1e-9);
}

#[test]
fn largest_route_has_a_bounded_point_count() {
    let zigzag_m: Vec<_> = (0..50_000)
        .map(|step| (f64::from(step), f64::from(step % 20 * 2)))
        .collect();

    let shape = build_route_shape(&[create_line(HOME, &zigzag_m)], &[]).unwrap();

    assert!(shape.lines.iter().flatten().count() <= 500);
    assert!(shape.overview_lines.iter().flatten().count() <= 40);
}

#[test]
fn only_a_pause_over_10_minutes_adds_endpoints() {
    let count_endpoints = |pause_seconds: i64| {
        let first_segment = create_segment(0, vec![create_eastward_line(&[0.0, 900.0])]);
        let second_segment = create_segment(
            1000 + pause_seconds,
            vec![create_eastward_line(&[900.0, 1800.0])],
        );
        find_endpoints(&[first_segment, second_segment]).len()
    };

    assert_eq!([600, 601].map(count_endpoints), [2, 4]);
}

#[test]
fn segment_without_coordinates_counts_as_a_pause() {
    let segments = [
        create_segment(0, vec![create_eastward_line(&[0.0, 900.0])]),
        create_segment(1000, Vec::new()),
        create_segment(2000, vec![create_eastward_line(&[900.0, 1800.0])]),
    ];

    assert_eq!(find_endpoints(&segments).len(), 4);
}

#[test]
fn only_a_break_over_200_m_adds_endpoints() {
    let count_endpoints = |break_m: f64| {
        let lines = [[0.0, 900.0], [900.0 + break_m, 1800.0]]
            .map(|offsets_m| create_eastward_line(&offsets_m));
        find_endpoints(&[create_segment(0, lines.into())]).len()
    };

    assert_eq!([199.0, 201.0].map(count_endpoints), [2, 4]);
}

#[test]
fn equal_endpoints_reuse_one_zone() {
    let mut account_zones = Vec::new();

    assign_zones(&[HOME; 100], &mut account_zones);

    assert_eq!(account_zones.len(), 1);
}

#[test]
fn endpoint_over_50_m_from_every_center_gets_a_new_zone_off_center() {
    let endpoint = translate_point(HOME, 51.0, 0.0);

    let zones = assign_zones(&[endpoint], &mut vec![HOME_ZONE]);

    let offset_m = calculate_distance_m(zones[0].center, endpoint);
    assert!(offset_m > 0.0 && offset_m <= 50.0);
}

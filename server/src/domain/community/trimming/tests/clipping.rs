use chrono::DateTime;
use geo::{Coord, Densify, LineString};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::{HOME, HOME_ZONE, create_home_zones};
use crate::domain::community::plane::{encode_points, translate_point, unwrap_line};
use crate::domain::community::shape::build_route_shape;
use crate::domain::community::trimming::{PrivacyZone, Track, ZoneSet};
use crate::domain::geometry::{EARTH, calculate_distance_m, calculate_length_m, decode_polyline};
use crate::schemas::walk::WalkSegment;

fn create_line(origin: Coord, offsets_m: &[(f64, f64)]) -> LineString {
    offsets_m
        .iter()
        .map(|&(east, north)| translate_point(origin, east, north))
        .collect()
}

fn create_track(line: LineString) -> Track {
    let segment = WalkSegment {
        started_at: DateTime::UNIX_EPOCH,
        ended_at: DateTime::UNIX_EPOCH,
        polylines: vec![encode_points(line)],
        time_offsets_s: None,
    };
    Track::new(&[segment]).unwrap()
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
        let track = create_track(line);
        let centers = ZoneSet::default().choose_missing_centers(track.endpoints.clone());
        let zones: ZoneSet = (0..).zip(centers).map(|(id, center)| PrivacyZone { id, center, ..HOME_ZONE }).collect();

        let shape = build_route_shape(&track.lines, &zones.select_for_track(&track).unwrap());

        let public_lines = shape.map_or(Vec::new(), |shape| [shape.lines, shape.overview_lines].concat());
        for end in ends {
            prop_assert!(measure_min_distance_m(&public_lines, end) >= 200.0);
        }
    }
}

#[test]
fn clips_a_long_leg_that_has_no_vertex_inside_the_zone() {
    let line = create_line(HOME, &[(0.0, -900.0), (0.0, 90_000.0)]);

    let lines = create_home_zones().clip_lines(&[line]);

    let lengths_m: Vec<_> = lines
        .iter()
        .map(|line| calculate_length_m(line) as i32)
        .collect();
    assert_eq!(lengths_m, [649, 89_749]);
}

#[test]
fn simplification_does_not_move_a_line_into_the_zone() {
    let laps_m: Vec<_> = (0..2000)
        .map(|step| (f64::from(step) / 100.0).sin_cos())
        .map(|(east, north)| (275.0 * east, 275.0 * north))
        .collect();

    let shape = build_route_shape(&[create_line(HOME, &laps_m)], &create_home_zones()).unwrap();

    let min_distance_m = measure_min_distance_m(&shape.overview_lines, HOME);
    assert!((250.0..251.0).contains(&min_distance_m), "{min_distance_m}");
}

#[test]
fn route_inside_its_zone_has_no_shape() {
    let line = create_line(HOME, &[(0.0, 0.0), (240.0, 0.0), (0.0, 0.0)]);

    assert!(build_route_shape(&[line], &create_home_zones()).is_none());
}

#[test]
fn route_across_the_antimeridian_has_narrow_bounds() {
    let line = unwrap_line(&vec![(-179.99, -16.8), (179.99, -16.8)].into(), 0.0);

    let bounds = build_route_shape(&[line], &ZoneSet::default())
        .unwrap()
        .bounds;

    assert!((bounds.west - 179.99).abs() < 1e-9 && (bounds.east - 180.01).abs() < 1e-9);
}

#[test]
fn track_beyond_85_degrees_of_latitude_has_no_lines() {
    let track = create_track(vec![(0.0, 85.0), (0.0, 85.1)].into());

    assert!(track.lines.is_empty());
}

#[test]
fn largest_route_has_a_bounded_point_count() {
    let zigzag_m: Vec<_> = (0..50_000)
        .map(|step| (f64::from(step), f64::from(step % 20 * 2)))
        .collect();

    let shape = build_route_shape(&[create_line(HOME, &zigzag_m)], &ZoneSet::default()).unwrap();

    assert!(shape.lines.iter().flatten().count() <= 500);
    assert!(shape.overview_lines.iter().flatten().count() <= 40);
}

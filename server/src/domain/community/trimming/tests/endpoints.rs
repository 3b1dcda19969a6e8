use super::{HOME, TrackBuilder};
use crate::domain::community::plane::translate_point;
use crate::domain::community::trimming::Track;
use crate::domain::geometry::calculate_distance_m;

fn walk_home() -> TrackBuilder {
    TrackBuilder::start_at(-900.0, 0.0).walk_to(0.0, 0.0)
}

fn has_endpoint_near(track: &Track, east_m: f64, tolerance_m: f64) -> bool {
    let position = translate_point(HOME, east_m, 0.0);
    let is_near = |&endpoint| calculate_distance_m(endpoint, position) <= tolerance_m;
    track.endpoints.iter().any(is_near)
}

fn has_endpoint_at_home(builder: TrackBuilder) -> bool {
    has_endpoint_near(&builder.walk_to(900.0, 0.0).build(), 0.0, 1.0)
}

#[test]
fn only_a_pause_over_10_minutes_is_an_endpoint() {
    let is_endpoint = |seconds| {
        let builder = TrackBuilder::start_at(-900.0, 0.0).add_leg_to(0.0, 0.0);
        has_endpoint_at_home(builder.pause_seconds(seconds).add_leg_to(800.0, 0.0))
    };

    assert_eq!([598, 601].map(is_endpoint), [false, true]);
}

#[test]
fn only_a_break_over_200_m_is_an_endpoint() {
    let is_endpoint = |break_m| has_endpoint_at_home(walk_home().break_to(break_m, 0.0));

    assert_eq!([199.0, 201.0].map(is_endpoint), [false, true]);
}

#[test]
fn only_a_dwell_over_10_minutes_is_an_endpoint() {
    let is_endpoint =
        |seconds| has_endpoint_at_home(walk_home().wait_seconds(seconds).add_leg_to(25.0, 0.0));

    assert_eq!([540, 601].map(is_endpoint), [false, true]);
}

#[test]
fn dwell_before_a_signal_gap_has_an_endpoint_at_both_ends_of_the_gap() {
    let builder = walk_home().wait_seconds(660);

    for builder in [
        builder.clone().add_leg_to(150.0, 0.0),
        builder.break_to(150.0, 0.0),
    ] {
        let track = builder.walk_to(900.0, 0.0).build();

        assert!(has_endpoint_near(&track, 0.0, 1.0) && has_endpoint_near(&track, 150.0, 1.0));
    }
}

#[test]
fn short_pause_and_short_wait_add_up_to_a_dwell() {
    assert!(has_endpoint_at_home(
        walk_home().wait_seconds(300).pause_seconds(360)
    ));
}

#[test]
fn points_scattered_around_a_position_are_a_dwell() {
    let mut builder = walk_home().speed_mps(4.0);
    for step in 0..60 {
        let (east, north) = (2.4 * f64::from(step)).sin_cos();
        builder = builder.add_leg_to(40.0 * east, 40.0 * north);
    }

    assert!(has_endpoint_near(
        &builder.walk_to(900.0, 0.0).build(),
        0.0,
        5.0
    ));
}

#[test]
fn slow_walk_with_sparse_points_has_no_dwell() {
    let builder = TrackBuilder::start_at(-900.0, 0.0).speed_mps(0.5);

    let track = builder.add_leg_to(0.0, 0.0).add_leg_to(900.0, 0.0).build();

    assert_eq!(track.endpoints.len(), 2);
}

#[test]
fn untimed_segment_that_goes_nowhere_is_a_dwell() {
    let builder = walk_home()
        .pause_seconds(5)
        .wait_seconds(900)
        .pause_seconds(5);

    let track = builder.walk_to(900.0, 0.0).build_without_times();

    assert!(has_endpoint_near(&track, 0.0, 1.0));
}

#[test]
fn untimed_turnaround_is_no_endpoint() {
    let builder = walk_home().wait_seconds(3600).walk_to(-900.0, 0.0);

    assert_eq!(builder.build_without_times().endpoints.len(), 2);
}

use super::{HOME_ZONE, TrackBuilder, create_home_zones};
use crate::domain::community::trimming::{PrivacyZone, Track, ZoneSet};

/// Walks east along a street that passes `north_m` from home, as far as the nearest point.
fn approach_home(north_m: f64) -> TrackBuilder {
    TrackBuilder::start_at(-900.0, north_m).walk_to(0.0, north_m)
}

fn calls_at_home(track: Track) -> bool {
    !create_home_zones().find_called_zones(&track).is_empty()
}

#[test]
fn passing_is_no_call_at_any_walking_speed() {
    for speed_mps in [0.5, 1.4, 4.0] {
        let builder = TrackBuilder::start_at(-900.0, 0.0)
            .speed_mps(speed_mps)
            .walk_to(900.0, 0.0);

        assert!(!calls_at_home(builder.clone().build()));
        assert!(!calls_at_home(builder.build_without_times()));
    }
}

#[test]
fn turning_a_corner_is_no_call() {
    assert!(!calls_at_home(
        approach_home(0.0).walk_to(0.0, 900.0).build()
    ));
}

#[test]
fn passing_in_both_directions_is_no_call() {
    let builder = approach_home(0.0).walk_to(400.0, 0.0).walk_to(-900.0, 0.0);

    assert!(!calls_at_home(builder.build()));
}

#[test]
fn any_pause_is_a_call() {
    let builder = approach_home(0.0).pause_seconds(5).walk_to(900.0, 0.0);

    assert!(calls_at_home(builder.build_without_times()));
}

#[test]
fn only_a_dwell_of_2_minutes_is_a_call() {
    let is_call = |seconds| {
        calls_at_home(
            approach_home(0.0)
                .wait_seconds(seconds)
                .walk_to(900.0, 0.0)
                .build(),
        )
    };

    assert_eq!([60, 120].map(is_call), [false, true]);
}

#[test]
fn only_a_stop_within_100_m_is_a_call() {
    let is_call = |north_m| {
        calls_at_home(
            approach_home(north_m)
                .wait_seconds(300)
                .walk_to(900.0, north_m)
                .build(),
        )
    };

    assert_eq!([98.0, 102.0].map(is_call), [true, false]);
}

#[test]
fn only_turning_back_within_100_m_is_a_call() {
    let is_call = |east_m| {
        let builder = TrackBuilder::start_at(900.0, 0.0).walk_to(east_m, 0.0);
        calls_at_home(builder.walk_to(900.0, 0.0).build())
    };

    assert_eq!([98.0, 102.0].map(is_call), [true, false]);
}

#[test]
fn returning_by_the_next_street_after_a_break_is_a_call() {
    let builder = approach_home(0.0).break_to(0.0, 80.0).walk_to(-900.0, 80.0);

    assert!(calls_at_home(builder.build()));
}

#[test]
fn untimed_detour_to_the_door_is_a_call_if_there_was_time_to_stop() {
    let is_call = |seconds| {
        let builder = approach_home(15.0).walk_to(0.0, 0.0).wait_seconds(seconds);
        calls_at_home(
            builder
                .walk_to(0.0, 15.0)
                .walk_to(900.0, 15.0)
                .build_without_times(),
        )
    };

    assert_eq!([0, 300].map(is_call), [false, true]);
}

#[test]
fn zone_that_is_not_recurring_has_no_calls() {
    let zones = ZoneSet::from_iter([PrivacyZone {
        is_recurring: false,
        ..HOME_ZONE
    }]);
    let track = approach_home(0.0)
        .pause_seconds(5)
        .walk_to(-900.0, 0.0)
        .build();

    assert!(zones.find_called_zones(&track).is_empty());
}

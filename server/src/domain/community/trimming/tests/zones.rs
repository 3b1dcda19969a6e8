use uuid::Uuid;

use super::{HOME, create_home_zones};
use crate::domain::community::plane::translate_point;
use crate::domain::community::trimming::{RecurrenceDetector, ZoneSet};
use crate::domain::geometry::calculate_distance_m;

/// Each endpoint is a walk number and a distance from the zone's center.
fn is_recurring(endpoints: [(u128, f64); 2]) -> bool {
    let mut detector = RecurrenceDetector::new(create_home_zones());
    for (walk_number, east_m) in endpoints {
        detector.add_endpoint(
            Uuid::from_u128(walk_number),
            translate_point(HOME, east_m, 0.0),
        );
    }
    !detector.into_recurring_zones().is_empty()
}

#[test]
fn equal_endpoints_reuse_one_zone() {
    let centers = ZoneSet::default().choose_missing_centers([HOME; 100]);

    assert_eq!(centers.len(), 1);
}

#[test]
fn endpoint_over_50_m_from_every_center_gets_a_new_zone_off_center() {
    let endpoint = translate_point(HOME, 51.0, 0.0);

    let centers = create_home_zones().choose_missing_centers([endpoint]);

    let offset_m = calculate_distance_m(centers[0], endpoint);
    assert!(offset_m > 0.0 && offset_m <= 50.0);
}

#[test]
fn only_endpoints_within_100_m_make_a_zone_recurring() {
    assert!(is_recurring([(1, 0.0), (2, 99.0)]));
    assert!(!is_recurring([(1, 0.0), (2, 101.0)]));
}

#[test]
fn two_endpoints_of_one_walk_do_not_make_a_zone_recurring() {
    assert!(!is_recurring([(1, 0.0), (1, 10.0)]));
}

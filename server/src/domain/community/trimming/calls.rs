//! Distinguishes a track that calls at a recurring zone from one that only passes it.

use std::collections::HashMap;

use geo::Coord;

use super::clipping::slice_leg;
use super::track::Track;
use super::zones::{INNER_RADIUS_M, PrivacyZone, ZoneSet};
use crate::domain::community::viewport::BoundingBox;
use crate::domain::geometry::calculate_distance_m;

/// A track that turns a right angle within the inner radius leaves at least 240 m from its entry.
const MAX_RETURN_DISTANCE_M: f64 = 100.0;

/// A continuous part of a track inside one zone.
struct Visit {
    zone: PrivacyZone,
    entry: Coord,
    exit: Coord,
    reaches_inner_radius: bool,
}

impl Visit {
    fn is_return_trip(&self) -> bool {
        self.reaches_inner_radius
            && calculate_distance_m(self.entry, self.exit) <= MAX_RETURN_DISTANCE_M
    }
}

impl ZoneSet {
    /// Returns the recurring zones at which `track` calls, possibly with repeats: it comes within
    /// 100 m of the center, and stops there or leaves the zone near where it entered.
    pub fn find_called_zones(&self, track: &Track) -> Vec<PrivacyZone> {
        let mut zones = self.find_return_trip_zones(track);
        for &stop in &track.stops {
            zones.extend(self.find_within(stop, INNER_RADIUS_M));
        }
        zones.retain(|zone| zone.is_recurring);
        zones
    }

    /// Returns false if no track inside `bounds` can call at any of the zones.
    pub fn can_be_called_within(&self, bounds: BoundingBox) -> bool {
        let area = bounds.add_margin(INNER_RADIUS_M);
        self.iter()
            .any(|zone| area.contains(zone.center.y, zone.center.x))
    }

    fn find_return_trip_zones(&self, track: &Track) -> Vec<PrivacyZone> {
        let mut return_trips = Vec::new();
        let mut latest_visits: HashMap<i64, Visit> = HashMap::new();
        for leg in track.list_legs() {
            for intersection in self.intersect_leg(leg) {
                let starts_inside = intersection.range.start == 0.0;
                let part = slice_leg(leg, intersection.range);
                let reaches_inner_radius = intersection.center_distance_m <= INNER_RADIUS_M;
                match latest_visits.get_mut(&intersection.zone.id) {
                    Some(visit) if starts_inside && visit.exit == part.start => {
                        visit.exit = part.end;
                        visit.reaches_inner_radius |= reaches_inner_radius;
                    }
                    _ => {
                        let visit = Visit {
                            zone: intersection.zone,
                            entry: part.start,
                            exit: part.end,
                            reaches_inner_radius,
                        };
                        let previous_visit = latest_visits.insert(visit.zone.id, visit);
                        return_trips.extend(previous_visit.filter(Visit::is_return_trip));
                    }
                }
            }
        }
        return_trips.extend(latest_visits.into_values().filter(Visit::is_return_trip));
        return_trips.iter().map(|visit| visit.zone).collect()
    }
}

//! Cuts the circles of privacy zones out of lines.

use std::ops::Range;

use geo::{Coord, Line, LineString, Vector2DOps};

use super::zones::{PrivacyZone, ZONE_RADIUS_M, ZoneSet};
use crate::domain::community::plane::calculate_offset_m;
use crate::domain::geometry::{calculate_distance_m, calculate_length_m};

const MIN_LINE_LENGTH_M: f64 = 1.0;

/// The part of a leg that is inside a zone.
pub struct Intersection {
    pub zone: PrivacyZone,
    /// Fractions of the leg's length.
    pub range: Range<f64>,
    pub center_distance_m: f64,
}

impl ZoneSet {
    /// Removes every part of `lines` inside any of the zones. Longitudes must be unwrapped.
    pub fn clip_lines(&self, lines: &[LineString]) -> Vec<LineString> {
        lines
            .iter()
            .flat_map(|line| self.clip_line(line))
            .filter(|line| calculate_length_m(line) >= MIN_LINE_LENGTH_M)
            .collect()
    }

    pub fn intersects_line(&self, line: &LineString) -> bool {
        let mut legs = line.lines().filter(|leg| leg.start != leg.end);
        legs.any(|leg| self.intersect_leg(leg).next().is_some())
    }

    fn clip_line(&self, line: &LineString) -> Vec<LineString> {
        let mut parts: Vec<LineString> = Vec::new();
        let legs = line.lines().filter(|leg| leg.start != leg.end);
        for leg in legs.flat_map(|leg| self.clip_leg(leg)) {
            match parts.last_mut() {
                Some(part) if part.0.last() == Some(&leg.start) => part.0.push(leg.end),
                _ => parts.push(leg.into()),
            }
        }
        parts
    }

    /// Returns the parts of `leg` outside all zones, in order.
    fn clip_leg(&self, leg: Line) -> Vec<Line> {
        let mut intersections: Vec<_> = self.intersect_leg(leg).collect();
        intersections.sort_by(|a, b| a.range.start.total_cmp(&b.range.start));

        let mut parts = Vec::new();
        let mut fraction = 0.0;
        for Intersection { range, .. } in intersections {
            if range.start > fraction {
                parts.push(slice_leg(leg, fraction..range.start));
            }
            fraction = range.end.max(fraction);
        }
        if fraction < 1.0 {
            parts.push(slice_leg(leg, fraction..1.0));
        }
        parts
    }

    /// `leg` must have two distinct points.
    pub(super) fn intersect_leg(&self, leg: Line) -> impl Iterator<Item = Intersection> {
        let midpoint = interpolate_point(leg, 0.5);
        let half_length_m =
            calculate_distance_m(midpoint, leg.start).max(calculate_distance_m(midpoint, leg.end));
        self.find_within(midpoint, half_length_m + ZONE_RADIUS_M)
            .filter_map(move |zone| intersect_zone(zone, leg))
    }
}

fn intersect_zone(zone: PrivacyZone, leg: Line) -> Option<Intersection> {
    let start = calculate_offset_m(zone.center, leg.start);
    let direction = calculate_offset_m(zone.center, zone.center + leg.delta());
    let measure_distance_m = |fraction: f64| (start + direction * fraction).magnitude();
    let closest_fraction = -start.dot_product(direction) / direction.magnitude_squared();
    let line_distance_m = measure_distance_m(closest_fraction);
    if line_distance_m >= ZONE_RADIUS_M {
        return None;
    }
    let half_chord =
        (ZONE_RADIUS_M.powi(2) - line_distance_m.powi(2)).sqrt() / direction.magnitude();
    let range = (closest_fraction - half_chord).max(0.0)..(closest_fraction + half_chord).min(1.0);
    (!range.is_empty()).then(|| Intersection {
        zone,
        range,
        center_distance_m: measure_distance_m(closest_fraction.clamp(0.0, 1.0)),
    })
}

pub fn slice_leg(leg: Line, fractions: Range<f64>) -> Line {
    Line::new(
        interpolate_point(leg, fractions.start),
        interpolate_point(leg, fractions.end),
    )
}

/// The result is exact for a `fraction` of 0 or 1.
fn interpolate_point(leg: Line, fraction: f64) -> Coord {
    leg.start * (1.0 - fraction) + leg.end * fraction
}

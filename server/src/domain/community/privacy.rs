//! Privacy zones, and the trimming of routes by them.

use std::{f64::consts::TAU, ops::Range};

use chrono::{DateTime, TimeDelta, Utc};
use geo::{Coord, Line, LineString, Vector2DOps};

use super::plane::{METERS_PER_DEGREE, calculate_offset_m, translate_point};
use crate::domain::geometry::{calculate_distance_m, calculate_length_m};

const ZONE_RADIUS_M: f64 = 250.0;
const MAX_CENTER_OFFSET_M: f64 = 50.0;
/// Keeps clipped points outside the zone after rounding to the polyline precision.
const CLIP_MARGIN_M: f64 = 0.5;
const MAX_PAUSE: TimeDelta = TimeDelta::minutes(10);
const MAX_BREAK_M: f64 = 200.0;
const MIN_LINE_LENGTH_M: f64 = 1.0;

/// A segment of a walk, with its polylines decoded.
pub struct Segment {
    pub started_at: DateTime<Utc>,
    pub ended_at: DateTime<Utc>,
    pub lines: Vec<LineString>,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct PrivacyZone {
    pub center: Coord,
}

impl PrivacyZone {
    /// Creates a zone whose center is uniformly distributed within 50 m of `endpoint`.
    fn create_near(endpoint: Coord) -> Self {
        let distance_m = (MAX_CENTER_OFFSET_M - CLIP_MARGIN_M) * rand::random::<f64>().sqrt();
        let (east, north) = (TAU * rand::random::<f64>()).sin_cos();
        Self {
            center: translate_point(endpoint, distance_m * east, distance_m * north),
        }
    }

    fn is_reusable_for(&self, endpoint: Coord) -> bool {
        (self.center.y - endpoint.y).abs() <= MAX_CENTER_OFFSET_M / METERS_PER_DEGREE
            && calculate_distance_m(self.center, endpoint) <= MAX_CENTER_OFFSET_M
    }

    /// Returns the part of `leg` inside the zone, as fractions of the leg's length.
    fn intersect_leg(&self, leg: Line) -> Option<Range<f64>> {
        let radius_m = ZONE_RADIUS_M + CLIP_MARGIN_M;
        if (leg.start.y - self.center.y).abs() > leg.dy().abs() + radius_m / METERS_PER_DEGREE {
            return None;
        }
        let start = calculate_offset_m(self.center, leg.start);
        let direction = calculate_offset_m(self.center, self.center + leg.delta());
        let nearest = -start.dot_product(direction) / direction.magnitude_squared();
        let distance_m = (start + direction * nearest).magnitude();
        if distance_m >= radius_m {
            return None;
        }
        let half_chord = (radius_m.powi(2) - distance_m.powi(2)).sqrt() / direction.magnitude();
        let range = (nearest - half_chord).max(0.0)..(nearest + half_chord).min(1.0);
        (!range.is_empty()).then_some(range)
    }
}

/// Returns the start, the end, and both sides of each pause over 10 minutes or break over 200 m.
/// A segment without coordinates counts as part of the pause around it.
pub fn find_endpoints(segments: &[Segment]) -> Vec<Coord> {
    let mut endpoints = Vec::new();
    let mut previous_end = None;
    for segment in segments {
        for line in &segment.lines {
            let (Some(&first), Some(&last)) = (line.0.first(), line.0.last()) else {
                continue;
            };
            match previous_end {
                None => endpoints.push(first),
                Some((point, ended_at)) => {
                    if segment.started_at - ended_at > MAX_PAUSE
                        || calculate_distance_m(point, first) > MAX_BREAK_M
                    {
                        endpoints.extend([point, first]);
                    }
                }
            }
            previous_end = Some((last, segment.ended_at));
        }
    }
    endpoints.extend(previous_end.map(|(point, _)| point));
    endpoints
}

/// Returns the zone of each endpoint, appending to `account_zones` where none is reusable.
/// The oldest reusable zone is selected, so that a route is always trimmed the same way.
pub fn assign_zones(endpoints: &[Coord], account_zones: &mut Vec<PrivacyZone>) -> Vec<PrivacyZone> {
    endpoints
        .iter()
        .map(|&endpoint| {
            let reusable_zone = account_zones
                .iter()
                .find(|zone| zone.is_reusable_for(endpoint));
            reusable_zone.copied().unwrap_or_else(|| {
                let zone = PrivacyZone::create_near(endpoint);
                account_zones.push(zone);
                zone
            })
        })
        .collect()
}

/// Removes every part of `lines` inside any of `zones`. Longitudes must be unwrapped.
pub fn trim_route(lines: &[LineString], zones: &[PrivacyZone]) -> Vec<LineString> {
    lines
        .iter()
        .flat_map(|line| trim_line(line, zones))
        .filter(|line| calculate_length_m(line) >= MIN_LINE_LENGTH_M)
        .collect()
}

fn trim_line(line: &LineString, zones: &[PrivacyZone]) -> Vec<LineString> {
    let mut parts: Vec<LineString> = Vec::new();
    let legs = line.lines().filter(|leg| leg.start != leg.end);
    for leg in legs.flat_map(|leg| clip_leg(leg, zones)) {
        match parts.last_mut() {
            Some(part) if part.0.last() == Some(&leg.start) => part.0.push(leg.end),
            _ => parts.push(leg.into()),
        }
    }
    parts
}

/// Returns the parts of `leg` outside all `zones`, in order.
fn clip_leg(leg: Line, zones: &[PrivacyZone]) -> Vec<Line> {
    let mut hidden_ranges: Vec<_> = zones
        .iter()
        .filter_map(|zone| zone.intersect_leg(leg))
        .collect();
    hidden_ranges.sort_by(|a, b| a.start.total_cmp(&b.start));

    let interpolate = |fraction: f64| leg.start + leg.delta() * fraction;
    let mut parts = Vec::new();
    let mut fraction = 0.0;
    for range in hidden_ranges {
        if range.start > fraction {
            parts.push(Line::new(interpolate(fraction), interpolate(range.start)));
        }
        fraction = range.end.max(fraction);
    }
    if fraction < 1.0 {
        parts.push(Line::new(interpolate(fraction), leg.end));
    }
    parts
}

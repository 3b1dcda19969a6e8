//! Estimates for how long the walker may have been at each point of a track.
//!
//! Standing still adds no points, so it shows only as a leg that took longer than walking it
//! would. The wait may have been at either end of that leg, so it counts at both.

use chrono::{DateTime, Utc};
use geo::{Coord, LineString, Vector2DOps};

use super::dwells::DWELL_RADIUS_M;
use super::track::MIN_STOP_DWELL_MS;
use crate::domain::community::plane::{calculate_offset_m, find_simplified_indices};
use crate::domain::geometry::{InvalidPolyline, calculate_distance_m, decode_polylines};
use crate::schemas::walk::WalkSegment;

const MIN_WALKING_SPEED_MPS: f64 = 0.5;
const TYPICAL_WALKING_SPEED_MPS: f64 = 1.4;
const TURNAROUND_TOLERANCE_M: f64 = 5.0;
const MIN_TURNAROUND_DEGREES: f64 = 135.0;

/// A segment that has at least one point.
pub struct Segment {
    pub started_at: DateTime<Utc>,
    pub ended_at: DateTime<Utc>,
    pub lines: Vec<LineString>,
    /// The points of all `lines`.
    pub points: Vec<Coord>,
    time_offsets_ms: Option<Vec<i64>>,
}

/// Both times ascend through a timeline. The intervals of neighboring points can overlap.
#[derive(Clone, Copy)]
pub struct TimedPoint {
    pub position: Coord,
    pub earliest_arrival_ms: i64,
    pub latest_departure_ms: i64,
}

impl Segment {
    pub fn decode(segment: &WalkSegment) -> Result<Self, InvalidPolyline> {
        let lines = decode_polylines(&segment.polylines)?;
        Ok(Self {
            started_at: segment.started_at,
            ended_at: segment.ended_at,
            points: lines.iter().flatten().copied().collect(),
            lines,
            time_offsets_ms: segment.time_offsets_s.as_ref().map(|offsets_s| {
                let offsets_s = offsets_s.iter().flatten();
                offsets_s
                    .map(|&offset_s| i64::from(offset_s) * 1000)
                    .collect()
            }),
        })
    }

    pub fn get_last_point(&self) -> Coord {
        self.points[self.points.len() - 1]
    }
}

pub fn build_timeline(segments: &[Segment]) -> Vec<TimedPoint> {
    let mut timeline: Vec<TimedPoint> = Vec::new();
    for (index, segment) in segments.iter().enumerate() {
        let duration_ms = (segment.ended_at - segment.started_at).num_milliseconds();
        let mut points = match &segment.time_offsets_ms {
            Some(offsets_ms) => apply_recorded_times(&segment.points, offsets_ms, duration_ms),
            None => infer_times(&segment.points, duration_ms),
        };
        if let Some(previous_point) = timeline.last_mut() {
            let pause = segment.started_at - segments[index - 1].ended_at;
            let paused_at_ms = previous_point.latest_departure_ms;
            let resumed_at_ms = paused_at_ms + pause.num_milliseconds();
            for point in &mut points {
                point.earliest_arrival_ms += resumed_at_ms;
                point.latest_departure_ms += resumed_at_ms;
            }
            previous_point.latest_departure_ms = resumed_at_ms;
            points[0].earliest_arrival_ms = paused_at_ms;
        }
        timeline.extend(points);
    }
    timeline
}

fn apply_recorded_times(points: &[Coord], offsets_ms: &[i64], duration_ms: i64) -> Vec<TimedPoint> {
    let lengths_m = measure_legs_m(points);
    let speed_mps = estimate_walking_speed_mps(&lengths_m, offsets_ms);
    let mut timeline = Vec::new();
    let mut earliest_arrival_ms = 0;
    for (index, &position) in points.iter().enumerate() {
        let walking_ms = calculate_walking_ms(lengths_m[index], speed_mps);
        let offset_ms = offsets_ms[index];
        let next_offset_ms = offsets_ms.get(index + 1).copied().unwrap_or(duration_ms);
        timeline.push(TimedPoint {
            position,
            earliest_arrival_ms,
            latest_departure_ms: offset_ms.max(next_offset_ms - walking_ms),
        });
        earliest_arrival_ms = next_offset_ms.min(offset_ms + walking_ms);
    }
    timeline
}

/// Uses the median by distance, which legs that contain a wait hardly affect.
fn estimate_walking_speed_mps(lengths_m: &[f64], offsets_ms: &[i64]) -> f64 {
    let mut legs: Vec<_> = offsets_ms
        .array_windows()
        .zip(lengths_m)
        .map(|([start_ms, end_ms], length_m)| {
            (
                1000.0 * length_m / (end_ms - start_ms).max(1) as f64,
                length_m,
            )
        })
        .collect();
    legs.sort_by(|a, b| a.0.total_cmp(&b.0));
    let mut remaining_m = lengths_m.iter().sum::<f64>() / 2.0;
    for (speed_mps, length_m) in legs {
        remaining_m -= length_m;
        if remaining_m < 0.0 {
            return speed_mps.clamp(MIN_WALKING_SPEED_MPS, TYPICAL_WALKING_SPEED_MPS);
        }
    }
    TYPICAL_WALKING_SPEED_MPS
}

/// Without recorded times, a wait counts only where the geometry suggests one: in a segment that
/// goes nowhere, or as a short stop at a turnaround if the duration leaves time for it.
fn infer_times(points: &[Coord], duration_ms: i64) -> Vec<TimedPoint> {
    let start = points[0];
    if points
        .iter()
        .all(|&point| calculate_distance_m(start, point) <= DWELL_RADIUS_M)
    {
        return apply_recorded_times(&[start], &[0], duration_ms);
    }

    let lengths_m = measure_legs_m(points);
    let spare_ms =
        duration_ms - calculate_walking_ms(lengths_m.iter().sum(), TYPICAL_WALKING_SPEED_MPS);
    let mut waits_ms = vec![0; points.len()];
    for index in find_turnaround_indices(points) {
        waits_ms[index] = spare_ms.clamp(0, MIN_STOP_DWELL_MS);
    }

    let mut timeline = Vec::new();
    let mut clock_ms = 0;
    for (index, &position) in points.iter().enumerate() {
        timeline.push(TimedPoint {
            position,
            earliest_arrival_ms: clock_ms,
            latest_departure_ms: clock_ms + waits_ms[index],
        });
        clock_ms +=
            waits_ms[index] + calculate_walking_ms(lengths_m[index], TYPICAL_WALKING_SPEED_MPS);
    }
    timeline
}

fn find_turnaround_indices(points: &[Coord]) -> Vec<usize> {
    let max_cosine = MIN_TURNAROUND_DEGREES.to_radians().cos();
    find_simplified_indices(points, TURNAROUND_TOLERANCE_M)
        .array_windows()
        .filter_map(|&[previous_index, index, next_index]| {
            let incoming = calculate_offset_m(points[previous_index], points[index]);
            let outgoing = calculate_offset_m(points[index], points[next_index]);
            let cosine = incoming
                .try_normalize()?
                .dot_product(outgoing.try_normalize()?);
            (cosine <= max_cosine).then_some(index)
        })
        .collect()
}

/// Returns each point's distance to the next, which is 0 for the last.
fn measure_legs_m(points: &[Coord]) -> Vec<f64> {
    points
        .array_windows()
        .map(|&[start, end]| calculate_distance_m(start, end))
        .chain([0.0])
        .collect()
}

fn calculate_walking_ms(length_m: f64, speed_mps: f64) -> i64 {
    (1000.0 * length_m / speed_mps) as i64
}

//! The features of a walk's track on which trimming depends.

use chrono::TimeDelta;
use geo::{BoundingRect, Coord, Line, LineString, MultiLineString};

use super::dwells::find_dwells;
use super::timeline::{Segment, build_timeline};
use crate::domain::community::plane::unwrap_line;
use crate::domain::community::viewport::BoundingBox;
use crate::domain::geometry::{InvalidPolyline, calculate_distance_m};
use crate::domain::walk::Adjustment;
use crate::schemas::walk::WalkSegment;

const MAX_PAUSE: TimeDelta = TimeDelta::minutes(10);
const MAX_BREAK_M: f64 = 200.0;
const MIN_ENDPOINT_DWELL_MS: i64 = MAX_PAUSE.num_milliseconds() + 1;
pub(super) const MIN_STOP_DWELL_MS: i64 = TimeDelta::minutes(2).num_milliseconds();
/// The limit of the map projection. Planar clipping is also inaccurate nearer to the poles.
const MAX_LATITUDE: f64 = 85.06;

#[derive(Default)]
pub struct Track {
    /// The untrimmed lines of the adjusted range, with unwrapped longitudes.
    pub lines: Vec<LineString>,
    /// The lines of the whole recording, if they differ from `lines`.
    unadjusted_lines: Option<Vec<LineString>>,
    /// The start, the end, each dwell over 10 minutes, and both sides of each pause over
    /// 10 minutes or break over 200 m.
    pub endpoints: Vec<Coord>,
    /// Each dwell of at least 2 minutes, and both sides of each pause.
    pub(super) stops: Vec<Coord>,
}

impl Track {
    /// The result is empty if any point is beyond 85 degrees of latitude.
    pub fn new(segments: &[WalkSegment]) -> Result<Self, InvalidPolyline> {
        // A segment without coordinates counts as part of the pause around it.
        let segments = segments
            .iter()
            .filter(|segment| !segment.polylines.is_empty())
            .map(Segment::decode)
            .collect::<Result<Vec<_>, _>>()?;
        let lines: Vec<_> = segments.iter().flat_map(|segment| &segment.lines).collect();
        let mut points = lines.iter().flat_map(|line| line.coords());
        if lines.is_empty() || points.any(|point| point.y.abs() > MAX_LATITUDE) {
            return Ok(Self::default());
        }

        let start = lines[0][0];
        let mut endpoints = vec![start, segments[segments.len() - 1].get_last_point()];
        let long_breaks = lines
            .windows(2)
            .map(|pair| connect_lines(pair[0], pair[1]))
            .filter(is_long_break);
        endpoints.extend(long_breaks.flat_map(|leg| [leg.start, leg.end]));

        let mut stops = Vec::new();
        for [previous, next] in segments.array_windows() {
            let sides = [previous.get_last_point(), next.points[0]];
            stops.extend(sides);
            if next.started_at - previous.ended_at > MAX_PAUSE {
                endpoints.extend(sides);
            }
        }

        let timeline = build_timeline(&segments);
        endpoints.extend(find_dwells(&timeline, MIN_ENDPOINT_DWELL_MS));
        stops.extend(find_dwells(&timeline, MIN_STOP_DWELL_MS));
        Ok(Self {
            lines: lines
                .iter()
                .map(|line| unwrap_line(line, start.x))
                .collect(),
            unadjusted_lines: None,
            endpoints,
            stops,
        })
    }

    /// Keeps every endpoint and call of the whole recording, so that `adjustment` only adds zones.
    pub fn with_adjustment(
        segments: &[WalkSegment],
        adjustment: Adjustment,
    ) -> Result<Self, InvalidPolyline> {
        let mut track = Self::new(segments)?;
        if adjustment.is_empty() || track.lines.is_empty() {
            return Ok(track);
        }
        let start = track.lines[0][0];
        let lines = adjustment.decode_lines(segments)?;
        let mut points = lines.iter().flat_map(LineString::coords);
        track.endpoints.extend(points.next());
        track.endpoints.extend(points.last());
        Ok(Self {
            lines: lines
                .iter()
                .map(|line| unwrap_line(line, start.x))
                .collect(),
            unadjusted_lines: Some(track.lines),
            ..track
        })
    }

    pub(super) fn get_recorded_lines(&self) -> &[LineString] {
        self.unadjusted_lines.as_ref().unwrap_or(&self.lines)
    }

    pub fn calculate_bounds(&self) -> Option<BoundingBox> {
        let lines = MultiLineString(self.get_recorded_lines().to_vec());
        Some(lines.bounding_rect()?.into())
    }

    /// Returns every recorded leg in order, including one across each break of at most 200 m.
    pub(super) fn list_legs(&self) -> Vec<Line> {
        let mut legs = Vec::new();
        let lines = self.get_recorded_lines();
        for (index, line) in lines.iter().enumerate() {
            legs.extend(line.lines());
            let next_line = lines.get(index + 1);
            let connection = next_line.map(|next_line| connect_lines(line, next_line));
            legs.extend(connection.filter(|leg| !is_long_break(leg)));
        }
        legs.retain(|leg| leg.start != leg.end);
        legs
    }
}

fn connect_lines(previous: &LineString, next: &LineString) -> Line {
    Line::new(previous[previous.0.len() - 1], next[0])
}

fn is_long_break(leg: &Line) -> bool {
    calculate_distance_m(leg.start, leg.end) > MAX_BREAK_M
}

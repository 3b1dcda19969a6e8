mod calls;
mod clipping;
mod endpoints;
mod zones;

use chrono::{DateTime, TimeDelta};
use geo::Coord;

use super::{PrivacyZone, Track, ZoneSet};
use crate::domain::community::plane::{encode_points, translate_point};
use crate::schemas::walk::WalkSegment;

const HOME: Coord = Coord { x: -9.05, y: 53.27 };
const HOME_ZONE: PrivacyZone = PrivacyZone {
    id: 0,
    center: HOME,
    is_recurring: true,
};

/// Builds a track from (east, north) offsets in meters from `HOME`.
#[derive(Clone)]
struct TrackBuilder {
    segments: Vec<WalkSegment>,
    /// The unfinished polyline, with each point's time.
    points: Vec<(Coord, f64)>,
    position_m: (f64, f64),
    clock_s: f64,
    speed_mps: f64,
}

impl TrackBuilder {
    fn start_at(east_m: f64, north_m: f64) -> Self {
        let builder = Self {
            segments: Vec::new(),
            points: Vec::new(),
            position_m: (east_m, north_m),
            clock_s: 0.0,
            speed_mps: 1.4,
        };
        builder.begin_segment()
    }

    fn speed_mps(self, speed_mps: f64) -> Self {
        Self { speed_mps, ..self }
    }

    /// Adds a point every 10 m.
    fn walk_to(mut self, east_m: f64, north_m: f64) -> Self {
        let (start_east_m, start_north_m) = self.position_m;
        let (delta_east_m, delta_north_m) = (east_m - start_east_m, north_m - start_north_m);
        let step_count = (delta_east_m.hypot(delta_north_m) / 10.0).ceil();
        for step in 1..=step_count as i32 {
            let fraction = f64::from(step) / step_count;
            self = self.add_leg_to(
                start_east_m + fraction * delta_east_m,
                start_north_m + fraction * delta_north_m,
            );
        }
        self
    }

    fn add_leg_to(mut self, east_m: f64, north_m: f64) -> Self {
        self.clock_s +=
            (east_m - self.position_m.0).hypot(north_m - self.position_m.1) / self.speed_mps;
        self.position_m = (east_m, north_m);
        self.points
            .push((translate_point(HOME, east_m, north_m), self.clock_s));
        self
    }

    fn wait_seconds(mut self, seconds: i32) -> Self {
        self.clock_s += f64::from(seconds);
        self
    }

    fn break_to(self, east_m: f64, north_m: f64) -> Self {
        self.end_polyline().add_leg_to(east_m, north_m)
    }

    fn pause_seconds(self, seconds: i32) -> Self {
        self.end_polyline().wait_seconds(seconds).begin_segment()
    }

    fn build(self) -> Track {
        Track::new(&self.end_polyline().segments).unwrap()
    }

    /// Builds the track as version 1.0.0 of the app uploads it.
    fn build_without_times(self) -> Track {
        let mut segments = self.end_polyline().segments;
        for segment in &mut segments {
            segment.time_offsets_s = None;
        }
        Track::new(&segments).unwrap()
    }

    fn begin_segment(mut self) -> Self {
        let started_at = DateTime::UNIX_EPOCH + TimeDelta::seconds(self.clock_s as i64);
        self.segments.push(WalkSegment {
            started_at,
            ended_at: started_at,
            polylines: Vec::new(),
            time_offsets_s: None,
        });
        let (east_m, north_m) = self.position_m;
        self.add_leg_to(east_m, north_m)
    }

    fn end_polyline(mut self) -> Self {
        let segment = self.segments.last_mut().unwrap();
        let start_s = segment.started_at.timestamp() as i32;
        let points = self.points.drain(..);
        let (points, offsets_s): (Vec<_>, _) = points
            .map(|(point, time_s)| (point, time_s as i32 - start_s))
            .unzip();
        segment.ended_at = DateTime::UNIX_EPOCH + TimeDelta::seconds(self.clock_s as i64);
        segment.polylines.push(encode_points(points));
        segment
            .time_offsets_s
            .get_or_insert_default()
            .push(offsets_s);
        self
    }
}

fn create_home_zones() -> ZoneSet {
    ZoneSet::from_iter([HOME_ZONE])
}

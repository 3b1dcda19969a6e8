use chrono::{DateTime, TimeDelta, Utc};
use chrono_tz::Tz;
use geo::{Coord, Destination, Point};
use turas_server::domain::geometry::{EARTH, decode_polyline, encode_polyline};
use turas_server::entities::walk::WalkSource;
use turas_server::schemas::walk::{PrayerMarker, WalkSegment, WalkUpload};
use uuid::Uuid;

use super::START_TIME;

const GALWAY: Coord = Coord { x: -9.05, y: 53.27 };

/// By default an unshared walk of 2,400 m and 20 minutes, six hours before `START_TIME`.
///
/// A clone has the same `local_id`, so uploading it edits the walk.
#[derive(Clone)]
pub struct WalkBuilder {
    pub local_id: Uuid,
    upload: WalkUpload,
    segments: Vec<WalkSegment>,
}

impl WalkBuilder {
    pub fn new() -> Self {
        let started_at = START_TIME - TimeDelta::hours(6);
        let ended_at = started_at + TimeDelta::minutes(20);
        let upload = WalkUpload {
            time_zone: Some(Tz::Europe__Dublin),
            updated_at: ended_at,
            ..WalkUpload::default()
        };
        Self {
            local_id: Uuid::new_v4(),
            upload,
            segments: vec![WalkSegment {
                started_at,
                ended_at,
                polylines: Vec::new(),
                time_offsets_s: None,
            }],
        }
        .distance_m(2_400)
    }

    /// Moves all segments in time. `updated_at` is unchanged.
    pub fn started_at(mut self, started_at: DateTime<Utc>) -> Self {
        let offset = started_at - self.segments[0].started_at;
        for segment in &mut self.segments {
            segment.started_at += offset;
            segment.ended_at += offset;
        }
        self
    }

    /// Sets the duration of the first segment.
    pub fn duration(mut self, duration: TimeDelta) -> Self {
        let segment = &mut self.segments[0];
        segment.ended_at = segment.started_at + duration;
        self
    }

    /// Sets the route to a straight line north from Galway.
    pub fn distance_m(self, distance_m: i32) -> Self {
        // The half metre keeps the floored distance exact after the coordinates are rounded.
        let end = EARTH.destination(Point(GALWAY), 0.0, f64::from(distance_m) + 0.5);
        self.route([GALWAY, end.0])
    }

    /// Sets the route of the first segment.
    pub fn route(self, coordinates: impl IntoIterator<Item = Coord>) -> Self {
        self.polylines(vec![encode_polyline(coordinates).unwrap()])
    }

    pub fn polylines(mut self, polylines: Vec<String>) -> Self {
        self.segments[0].polylines = polylines;
        self
    }

    /// Sets the point times of the first segment.
    pub fn time_offsets_s(mut self, offsets: Vec<Vec<i32>>) -> Self {
        self.segments[0].time_offsets_s = Some(offsets);
        self
    }

    /// Spreads the times of the first polyline's points evenly over the first segment.
    pub fn constant_pace(self) -> Self {
        let segment = &self.segments[0];
        let duration_s = (segment.ended_at - segment.started_at).num_seconds() as i32;
        let leg_count = decode_polyline(&segment.polylines[0])
            .unwrap()
            .lines()
            .count() as i32;
        self.time_offsets_s(vec![
            (0..=leg_count)
                .map(|index| index * duration_s / leg_count)
                .collect(),
        ])
    }

    pub fn group_ids(mut self, group_ids: &[Uuid]) -> Self {
        self.upload.group_ids = Some(group_ids.to_vec());
        self
    }

    pub fn adjusted_ended_at(mut self, ended_at: DateTime<Utc>) -> Self {
        self.upload.adjusted_ended_at = Some(Some(ended_at));
        self
    }

    pub fn source(mut self, source: WalkSource) -> Self {
        self.upload.source = source;
        self
    }

    pub fn segments(mut self, segments: Vec<WalkSegment>) -> Self {
        self.segments = segments;
        self
    }

    pub fn time_zone(mut self, time_zone: Tz) -> Self {
        self.upload.time_zone = Some(time_zone);
        self
    }

    pub fn focus(mut self, focus: &str) -> Self {
        self.upload.focus = Some(focus.into());
        self
    }

    pub fn note(mut self, note: &str) -> Self {
        self.upload.note = Some(note.into());
        self
    }

    pub fn shared(mut self, shared: bool) -> Self {
        self.upload.shared = Some(shared);
        self
    }

    /// Sets one marker in Galway for each of `texts`.
    pub fn markers(mut self, texts: &[&str]) -> Self {
        let markers = texts.iter().map(|&text| PrayerMarker {
            id: Uuid::new_v4(),
            lat: GALWAY.y,
            lng: GALWAY.x,
            created_at: self.segments[0].started_at,
            text: Some(text.into()),
            answered: false,
            answer: None,
        });
        self.upload.markers = Some(markers.collect());
        self
    }

    pub fn updated_at(mut self, updated_at: DateTime<Utc>) -> Self {
        self.upload.updated_at = updated_at;
        self
    }

    pub fn build(self) -> WalkUpload {
        WalkUpload {
            segments: Some(self.segments),
            ..self.upload
        }
    }
}

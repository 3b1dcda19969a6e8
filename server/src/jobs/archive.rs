//! The zip file of a data export: JSON, and one GPX file for each walk.

use std::io::{self, Seek, Write};

use chrono::{DateTime, TimeDelta, Utc};
use geo::Point;
use gpx::{Gpx, GpxVersion, Metadata, Track, TrackSegment, Waypoint};
use tempfile::SpooledTempFile;
use time::OffsetDateTime;
use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use crate::domain::geometry::decode_polyline;
use crate::domain::walk::Adjustment;
use crate::schemas::account::Profile;
use crate::schemas::prayer::Prayer;
use crate::schemas::walk::{PrayerMarker, Walk, WalkSegment};

/// A larger archive is written to a temporary file.
const MAX_MEMORY_BYTES: usize = 32 * 1024 * 1024;

/// Takes the walks in batches, so that memory does not grow with the account.
pub struct ArchiveWriter {
    archive: ZipWriter<SpooledTempFile>,
    /// The elements of the array in `walks.json`.
    walk_elements: SpooledTempFile,
    walk_count: usize,
}

impl ArchiveWriter {
    pub fn new() -> Self {
        Self {
            archive: ZipWriter::new(SpooledTempFile::new(MAX_MEMORY_BYTES)),
            walk_elements: SpooledTempFile::new(MAX_MEMORY_BYTES),
            walk_count: 0,
        }
    }

    pub fn add_walks(mut self, walks: &[Walk]) -> anyhow::Result<Self> {
        for walk in walks {
            let name = format!("walks/{}-{}.gpx", walk.local_date, walk.local_id);
            self.add_file(&name, &create_gpx(walk)?)?;
            if self.walk_count > 0 {
                self.walk_elements.write_all(b",\n")?;
            }
            self.walk_elements.write_all(&serde_json::to_vec(walk)?)?;
            self.walk_count += 1;
        }
        Ok(self)
    }

    pub fn finish(
        mut self,
        profile: &Profile,
        prayers: &[Prayer],
        community: &serde_json::Value,
        groups: &serde_json::Value,
    ) -> anyhow::Result<SpooledTempFile> {
        self.add_file("profile.json", &serde_json::to_vec_pretty(profile)?)?;
        self.add_file("prayers.json", &serde_json::to_vec_pretty(prayers)?)?;
        self.add_file("community.json", &serde_json::to_vec_pretty(community)?)?;
        self.add_file("groups.json", &serde_json::to_vec_pretty(groups)?)?;
        self.add_file("walks.json", b"[\n")?;
        self.walk_elements.rewind()?;
        io::copy(&mut self.walk_elements, &mut self.archive)?;
        self.archive.write_all(b"\n]\n")?;
        Ok(self.archive.finish()?)
    }

    fn add_file(&mut self, name: &str, content: &[u8]) -> anyhow::Result<()> {
        self.archive
            .start_file(name, SimpleFileOptions::default())?;
        Ok(self.archive.write_all(content)?)
    }
}

fn create_gpx(walk: &Walk) -> anyhow::Result<Vec<u8>> {
    let mut segments = Vec::new();
    let adjustment = Adjustment {
        started_at: walk.adjusted_started_at,
        ended_at: walk.adjusted_ended_at,
    };
    for segment in &adjustment.crop_segments(&walk.segments)? {
        segments.extend(create_track_segments(segment)?);
    }
    let track = Track {
        name: Some(remove_non_xml_characters(
            walk.focus.as_deref().unwrap_or("Prayer walk"),
        )),
        description: walk.note.as_deref().map(remove_non_xml_characters),
        segments,
        ..Track::default()
    };
    let document = Gpx {
        version: GpxVersion::Gpx11,
        creator: Some("Turas".into()),
        metadata: Some(Metadata {
            time: Some(convert_time(walk.started_at)?),
            ..Metadata::default()
        }),
        waypoints: walk
            .markers
            .iter()
            .map(create_waypoint)
            .collect::<Result<_, _>>()?,
        tracks: vec![track],
        routes: Vec::new(),
    };
    let mut content = Vec::new();
    gpx::write(&document, &mut content)?;
    Ok(content)
}

/// Returns one GPX segment for each polyline.
fn create_track_segments(segment: &WalkSegment) -> anyhow::Result<Vec<TrackSegment>> {
    let mut offsets_s = segment.time_offsets_s.iter().flatten().flatten();
    let mut track_segments = Vec::new();
    for polyline in &segment.polylines {
        let mut points: Vec<_> = decode_polyline(polyline)?
            .points()
            .map(Waypoint::new)
            .collect();
        for (point, &offset_s) in points.iter_mut().zip(&mut offsets_s) {
            let time = segment.started_at + TimeDelta::seconds(offset_s.into());
            point.time = Some(convert_time(time)?);
        }
        track_segments.push(TrackSegment { points });
    }
    Ok(track_segments)
}

fn create_waypoint(marker: &PrayerMarker) -> anyhow::Result<Waypoint> {
    let name = if marker.answered {
        "Answered prayer"
    } else {
        "Prayed here"
    };
    let mut waypoint = Waypoint::new(Point::new(marker.lng, marker.lat));
    waypoint.name = Some(name.into());
    waypoint.description = marker.text.as_deref().map(remove_non_xml_characters);
    waypoint.time = Some(convert_time(marker.created_at)?);
    Ok(waypoint)
}

fn convert_time(timestamp: DateTime<Utc>) -> anyhow::Result<gpx::Time> {
    Ok(OffsetDateTime::from_unix_timestamp(timestamp.timestamp())?.into())
}

/// Removes the characters that XML 1.0 cannot represent, even when escaped.
fn remove_non_xml_characters(text: &str) -> String {
    text.chars()
        .filter(
            |character| matches!(character, '\t' | '\n' | '\r' | ' '..='\u{FFFD}' | '\u{10000}'..),
        )
        .collect()
}

//! The zip file of a data export: JSON, and one GPX file for each walk.

use std::io::{Cursor, Write};

use chrono::{DateTime, TimeDelta, Utc};
use geo::Point;
use gpx::{Gpx, GpxVersion, Metadata, Track, TrackSegment, Waypoint};
use time::OffsetDateTime;
use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use crate::domain::geometry::decode_polyline;
use crate::schemas::account::Profile;
use crate::schemas::walk::{PrayerMarker, Walk, WalkSegment};

pub struct AccountData {
    pub profile: Profile,
    pub walks: Vec<Walk>,
    pub community: serde_json::Value,
}

pub fn create_archive(data: &AccountData) -> anyhow::Result<Vec<u8>> {
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    let mut add_file = |name: &str, content: Vec<u8>| -> anyhow::Result<()> {
        archive.start_file(name, SimpleFileOptions::default())?;
        Ok(archive.write_all(&content)?)
    };
    add_file("profile.json", serde_json::to_vec_pretty(&data.profile)?)?;
    add_file("walks.json", serde_json::to_vec_pretty(&data.walks)?)?;
    add_file(
        "community.json",
        serde_json::to_vec_pretty(&data.community)?,
    )?;
    for walk in &data.walks {
        let name = format!("walks/{}-{}.gpx", walk.local_date, walk.local_id);
        add_file(&name, create_gpx(walk)?)?;
    }
    Ok(archive.finish()?.into_inner())
}

fn create_gpx(walk: &Walk) -> anyhow::Result<Vec<u8>> {
    let mut segments = Vec::new();
    for segment in &walk.segments {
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

//! Validation and normalization of a walk's editable fields.

use std::collections::HashSet;

use chrono::{DateTime, SubsecRound, Utc};
use uuid::Uuid;

use crate::domain::field_edits::check_field_times;
use crate::domain::groups::MAX_GROUP_COUNT;
use crate::domain::prayer::normalize_answer;
use crate::domain::validation::{InvalidValue, check_item_count, check_timestamp, parse_free_text};
use crate::entities::walk::WalkSource;
use crate::schemas::walk::{PrayerMarker, WalkUpload};

const MARKER_FIELD_PREFIX: &str = "markers/";
const MAX_MARKERS: usize = 200;
const MAX_FOCUS_LENGTH: usize = 80;
const MAX_NOTE_LENGTH: usize = 500;
const MAX_MARKER_TEXT_LENGTH: usize = 200;

/// Validates every field of `upload` except `segments`, and returns them as they are stored.
pub fn normalize_upload(upload: WalkUpload) -> Result<WalkUpload, InvalidValue> {
    check_timestamp("updated_at", upload.updated_at)?;
    if let Some(edit_times) = &upload.field_updated_at {
        check_field_times(edit_times, is_editable_field)?;
    }
    if let Some(group_ids) = &upload.group_ids {
        check_item_count("group_ids", group_ids.len(), MAX_GROUP_COUNT)?;
    }
    let mut segments = upload.segments.iter().flatten();
    if upload.source == WalkSource::Manual && segments.any(|segment| !segment.polylines.is_empty())
    {
        return Err(InvalidValue::new(
            "source",
            "must not be manual when segments have polylines",
        ));
    }
    Ok(WalkUpload {
        focus: parse_free_text("focus", upload.focus, MAX_FOCUS_LENGTH)?,
        note: parse_free_text("note", upload.note, MAX_NOTE_LENGTH)?,
        markers: upload.markers.map(normalize_markers).transpose()?,
        adjusted_started_at: upload
            .adjusted_started_at
            .map(|time| time.map(truncate_time)),
        adjusted_ended_at: upload.adjusted_ended_at.map(|time| time.map(truncate_time)),
        updated_at: truncate_time(upload.updated_at),
        ..upload
    })
}

/// A retry must compare equal to the stored value, and PostgreSQL keeps microseconds.
fn truncate_time(time: DateTime<Utc>) -> DateTime<Utc> {
    time.trunc_subsecs(6)
}

/// Returns a marker's key in `field_updated_at`.
pub fn format_marker_field(marker_id: Uuid) -> String {
    format!("{MARKER_FIELD_PREFIX}{marker_id}")
}

fn is_editable_field(field: &str) -> bool {
    match field.strip_prefix(MARKER_FIELD_PREFIX) {
        Some(marker_id) => marker_id
            .parse()
            .is_ok_and(|id| format_marker_field(id) == field),
        None => matches!(field, "focus" | "note" | "adjustment"),
    }
}

pub fn check_marker_count(markers: &[PrayerMarker]) -> Result<(), InvalidValue> {
    check_item_count("markers", markers.len(), MAX_MARKERS)
}

fn normalize_markers(markers: Vec<PrayerMarker>) -> Result<Vec<PrayerMarker>, InvalidValue> {
    check_marker_count(&markers)?;
    let ids: HashSet<_> = markers.iter().map(|marker| marker.id).collect();
    if ids.len() < markers.len() {
        return Err(InvalidValue::new(
            "markers.id",
            "must be unique within the walk",
        ));
    }
    markers.into_iter().map(normalize_marker).collect()
}

fn normalize_marker(marker: PrayerMarker) -> Result<PrayerMarker, InvalidValue> {
    if marker.lat.abs() > 90.0 {
        return Err(InvalidValue::new(
            "markers.lat",
            "must be between -90 and 90",
        ));
    }
    if marker.lng.abs() > 180.0 {
        return Err(InvalidValue::new(
            "markers.lng",
            "must be between -180 and 180",
        ));
    }
    check_timestamp("markers.created_at", marker.created_at)?;
    let answer = marker.answer.filter(|_| marker.answered);
    Ok(PrayerMarker {
        answer: answer.map(normalize_answer).transpose()?,
        text: parse_free_text("markers.text", marker.text, MAX_MARKER_TEXT_LENGTH)?,
        ..marker
    })
}

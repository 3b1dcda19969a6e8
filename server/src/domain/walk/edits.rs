//! Merges an upload into a stored walk.

use std::collections::BTreeSet;

use chrono::{DateTime, TimeDelta, Utc};

use super::adjustment::Adjustment;
use super::normalization::{check_marker_count, format_marker_field};
use super::sharing::{update_group_ids, update_sharing};
use crate::domain::field_edits::accept_edits;
use crate::domain::validation::InvalidValue;
use crate::entities::field_times::FieldTimes;
use crate::entities::walk;
use crate::schemas::walk::{PrayerMarker, WalkUpload};

/// A removed marker keeps its entry, so this bounds a walk's size.
const MAX_FIELD_TIMES: usize = 1_000;

/// Returns whether `upload` replaces the whole walk, and is older than the stored version.
pub fn is_stale_upload(walk: &walk::Model, upload: &WalkUpload) -> bool {
    upload.field_updated_at.is_none() && upload.updated_at < walk.updated_at
}

/// Applies to `walk` and its `markers` each part of `upload` that wins its conflict.
pub fn apply_upload(
    walk: &mut walk::Model,
    markers: &mut Vec<PrayerMarker>,
    mut upload: WalkUpload,
    now: DateTime<Utc>,
) -> Result<(), InvalidValue> {
    update_sharing(walk, &upload);
    copy_omitted_answers(markers, &mut upload);
    let adjustment = get_uploaded_adjustment(walk, &upload);
    update_group_ids(walk, &upload);
    let edit_times = match upload.field_updated_at {
        Some(edit_times) => {
            // A client that uploads whole walks detects an edit, even an old one, by `updated_at`.
            walk.updated_at += TimeDelta::milliseconds(1);
            edit_times
        }
        None if is_stale_upload(walk, &upload) => FieldTimes::default(),
        None => find_changed_fields(walk, markers, &upload),
    };
    walk.updated_at = walk.updated_at.max(upload.updated_at.min(now));

    let fields = accept_edits(&mut walk.field_updated_at, edit_times, now);
    if fields.contains("focus") {
        walk.focus = upload.focus;
    }
    if fields.contains("note") {
        walk.note = upload.note;
    }
    if fields.contains("adjustment") {
        walk.adjusted_started_at = adjustment.started_at;
        walk.adjusted_ended_at = adjustment.ended_at;
    }
    update_markers(markers, upload.markers.unwrap_or_default(), &fields);

    let field_count = walk.field_updated_at.0.len();
    if field_count > MAX_FIELD_TIMES {
        let requirement = format!("must total at most {MAX_FIELD_TIMES} fields, got {field_count}");
        return Err(InvalidValue::new("field_updated_at", requirement));
    }
    check_marker_count(markers)
}

fn get_uploaded_adjustment(walk: &walk::Model, upload: &WalkUpload) -> Adjustment {
    Adjustment {
        started_at: upload
            .adjusted_started_at
            .unwrap_or(walk.adjusted_started_at),
        ended_at: upload.adjusted_ended_at.unwrap_or(walk.adjusted_ended_at),
    }
}

fn copy_omitted_answers(stored_markers: &[PrayerMarker], upload: &mut WalkUpload) {
    for marker in upload.markers.iter_mut().flatten() {
        if marker.answered && marker.answer.is_none() {
            let stored_marker = stored_markers.iter().find(|other| other.id == marker.id);
            marker.answer = stored_marker.and_then(|other| other.answer.clone());
        }
    }
}

/// An unchanged field is left out, so that it cannot override another phone's offline edit.
fn find_changed_fields(
    walk: &walk::Model,
    markers: &[PrayerMarker],
    upload: &WalkUpload,
) -> FieldTimes {
    let mut fields = Vec::new();
    if upload.focus != walk.focus {
        fields.push("focus".to_owned());
    }
    if upload.note != walk.note {
        fields.push("note".to_owned());
    }
    if get_uploaded_adjustment(walk, upload) != Adjustment::from(walk) {
        fields.push("adjustment".to_owned());
    }
    if let Some(uploaded_markers) = &upload.markers {
        let changed_markers = markers
            .iter()
            .chain(uploaded_markers)
            .filter(|marker| !markers.contains(marker) || !uploaded_markers.contains(marker));
        fields.extend(changed_markers.map(|marker| format_marker_field(marker.id)));
    }
    FieldTimes(
        fields
            .into_iter()
            .map(|field| (field, upload.updated_at))
            .collect(),
    )
}

fn update_markers(
    markers: &mut Vec<PrayerMarker>,
    uploaded_markers: Vec<PrayerMarker>,
    fields: &BTreeSet<String>,
) {
    let is_edited = |marker: &PrayerMarker| fields.contains(&format_marker_field(marker.id));
    markers.retain(|marker| {
        !is_edited(marker) || uploaded_markers.iter().any(|other| other.id == marker.id)
    });
    for uploaded_marker in uploaded_markers.into_iter().filter(is_edited) {
        match markers
            .iter_mut()
            .find(|marker| marker.id == uploaded_marker.id)
        {
            Some(marker) => *marker = uploaded_marker,
            None => markers.push(uploaded_marker),
        }
    }
}

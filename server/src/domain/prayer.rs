//! Validation and merging of an uploaded prayer.

use chrono::{DateTime, Utc};

use super::field_edits::{accept_edits, check_field_times};
use super::validation::{InvalidValue, check_timestamp, parse_free_text};
use crate::entities::prayer;
use crate::entities::prayer_answer::PrayerAnswer;
use crate::schemas::prayer::PrayerUpload;

/// The app adds at most 500. The rest is room for two phones' lists and a guest's to merge.
pub const MAX_PRAYER_COUNT: u64 = 2_000;
const MAX_TEXT_LENGTH: usize = 200;

pub fn normalize_prayer(upload: PrayerUpload) -> Result<PrayerUpload, InvalidValue> {
    check_timestamp("created_at", upload.created_at)?;
    check_field_times(&upload.field_updated_at, |field| {
        matches!(field, "text" | "sort_key" | "answer")
    })?;
    Ok(PrayerUpload {
        text: parse_free_text("text", Some(upload.text), MAX_TEXT_LENGTH)?
            .ok_or_else(|| InvalidValue::new("text", "must not be blank"))?,
        answer: upload.answer.map(normalize_answer).transpose()?,
        ..upload
    })
}

pub fn normalize_answer(answer: PrayerAnswer) -> Result<PrayerAnswer, InvalidValue> {
    check_timestamp("answer.answered_on", answer.answered_on)?;
    Ok(PrayerAnswer {
        text: parse_free_text("answer.text", answer.text, MAX_TEXT_LENGTH)?,
        ..answer
    })
}

/// Applies each field of `upload` that wins its conflict, or all of them if `row` has no text yet.
pub fn apply_prayer_upload(row: &mut prayer::Model, upload: PrayerUpload, now: DateTime<Utc>) {
    let is_new = row.text.is_none();
    let fields = accept_edits(&mut row.field_updated_at, upload.field_updated_at, now);
    if is_new || fields.contains("text") {
        row.text = Some(upload.text);
    }
    if is_new || fields.contains("sort_key") {
        row.sort_key = upload.sort_key;
    }
    if is_new || fields.contains("answer") {
        row.answer = upload.answer;
    }
}

//! Checks that several inputs share.

use std::ops::RangeInclusive;

use chrono::Datelike;

/// Includes a clock that was reset to the Unix epoch, and only years that RFC 3339 can represent.
const TIMESTAMP_YEARS: RangeInclusive<i32> = 1969..=9998;

#[derive(Debug, PartialEq, thiserror::Error)]
#[error("{field} {requirement}")]
pub struct InvalidValue {
    pub field: &'static str,
    requirement: String,
}

impl InvalidValue {
    pub fn new(field: &'static str, requirement: impl Into<String>) -> Self {
        Self {
            field,
            requirement: requirement.into(),
        }
    }
}

/// Checks the length of `text` in Unicode code points, as the app does.
pub fn check_length(
    field: &'static str,
    text: &str,
    range: RangeInclusive<usize>,
) -> Result<(), InvalidValue> {
    let length = text.chars().count();
    if range.contains(&length) {
        return Ok(());
    }
    let (min, max) = range.into_inner();
    Err(InvalidValue::new(
        field,
        format!("must have between {min} and {max} characters, got {length}"),
    ))
}

pub fn check_timestamp(field: &'static str, timestamp: impl Datelike) -> Result<(), InvalidValue> {
    let year = timestamp.year();
    if TIMESTAMP_YEARS.contains(&year) {
        return Ok(());
    }
    let (min, max) = TIMESTAMP_YEARS.into_inner();
    Err(InvalidValue::new(
        field,
        format!("must have a year between {min} and {max}, got {year}"),
    ))
}

/// Returns free text as it is stored: `None` if blank, and without U+0000, which PostgreSQL rejects.
pub fn parse_free_text(
    field: &'static str,
    text: Option<String>,
    max_length: usize,
) -> Result<Option<String>, InvalidValue> {
    let text = text.unwrap_or_default().replace('\0', "");
    check_length(field, &text, 0..=max_length)?;
    Ok(Some(text).filter(|text| !text.trim().is_empty()))
}

pub fn check_item_count(
    field: &'static str,
    count: usize,
    max_count: usize,
) -> Result<(), InvalidValue> {
    if count > max_count {
        let requirement = format!("must have at most {max_count} items, got {count}");
        return Err(InvalidValue::new(field, requirement));
    }
    Ok(())
}

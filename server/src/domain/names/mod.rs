//! Rules for the names that other users see.

mod offensive;
mod skeleton;
#[cfg(test)]
mod tests;

use std::ops::RangeInclusive;

use icu_properties::props::{
    BidiClass, BidiControl, BinaryProperty, DefaultIgnorableCodePoint, Emoji, EmojiComponent,
    EnumeratedProperty, GeneralCategory, GeneralCategoryGroup, JoinControl, VariationSelector,
};
use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use self::offensive::is_offensive;
use self::skeleton::compute_skeleton;
use super::validation::{InvalidValue, check_length};

const DISPLAY_NAME_LENGTH: RangeInclusive<usize> = 2..=30;
/// The labels that the app shows in place of a name.
const RESERVED_NAMES: [&str; 2] = ["Anonymous walker", "You"];
/// Drawn as a space, although Unicode classifies it as a symbol.
const BRAILLE_BLANK: char = '\u{2800}';
/// The limit that UTS #39 suggests. More marks on one letter cover the neighbouring lines.
const MAX_CONSECUTIVE_MARKS: usize = 4;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NameRefusal {
    Length,
    NoLetters,
    UnsupportedCharacters,
    Reserved,
    Offensive,
}

#[derive(Debug, thiserror::Error)]
#[error("{value}")]
pub struct InvalidName {
    pub value: InvalidValue,
    pub reason: NameRefusal,
}

pub fn parse_display_name(name: &str) -> Result<String, InvalidName> {
    parse_name("display_name", name, DISPLAY_NAME_LENGTH)
}

/// Returns `name` trimmed, with single spaces and composed accents, and without the invisible
/// characters that do not affect how it is drawn.
pub fn parse_name(
    field: &'static str,
    name: &str,
    length: RangeInclusive<usize>,
) -> Result<String, InvalidName> {
    let name = normalize_name(name);
    let visible_text = name.replace(DefaultIgnorableCodePoint::for_char, "");
    check_length(field, &name, length.clone())
        .and_then(|()| check_length(field, visible_text.trim(), length))
        .map_err(|value| InvalidName {
            value,
            reason: NameRefusal::Length,
        })?;

    let (reason, requirement) = if name.contains(is_unsupported) || has_stacked_marks(&visible_text)
    {
        (
            NameRefusal::UnsupportedCharacters,
            "must not contain control characters, private-use characters or stacked marks",
        )
    } else if !visible_text.contains(is_letter_digit_or_emoji) {
        (
            NameRefusal::NoLetters,
            "must contain a letter, a digit or an emoji",
        )
    } else if is_reserved(&visible_text) {
        (NameRefusal::Reserved, "must not resemble a reserved name")
    } else if is_offensive(&visible_text) {
        (NameRefusal::Offensive, "must not contain an offensive term")
    } else {
        return Ok(name);
    };
    Err(InvalidName {
        value: InvalidValue::new(field, requirement),
        reason,
    })
}

fn normalize_name(name: &str) -> String {
    let name = name.replace(BRAILLE_BLANK, " ").replace(is_removable, "");
    let words: Vec<&str> = name.split_whitespace().collect();
    words.join(" ").nfc().collect()
}

/// Joiners, variation selectors and tags stay: Persian, Indic scripts and emoji need them.
fn is_removable(character: char) -> bool {
    DefaultIgnorableCodePoint::for_char(character)
        && !JoinControl::for_char(character)
        && !VariationSelector::for_char(character)
        && !EmojiComponent::for_char(character)
        && !is_bidi_formatting(character)
}

fn is_unsupported(character: char) -> bool {
    matches!(
        GeneralCategory::for_char(character),
        GeneralCategory::Control | GeneralCategory::PrivateUse
    ) || is_bidi_formatting(character)
}

/// Unlike a directional mark, these can reverse the text that follows the name on a screen.
fn is_bidi_formatting(character: char) -> bool {
    BidiControl::for_char(character)
        && !matches!(
            BidiClass::for_char(character),
            BidiClass::LeftToRight | BidiClass::RightToLeft | BidiClass::ArabicLetter
        )
}

fn has_stacked_marks(name: &str) -> bool {
    name.split(|character| GeneralCategory::for_char(character) != GeneralCategory::NonspacingMark)
        .any(|marks| marks.chars().count() > MAX_CONSECUTIVE_MARKS)
}

fn is_letter_digit_or_emoji(character: char) -> bool {
    GeneralCategoryGroup::Letter.contains(GeneralCategory::for_char(character))
        || character.is_numeric()
        || Emoji::for_char(character)
}

fn is_reserved(name: &str) -> bool {
    RESERVED_NAMES
        .map(compute_skeleton)
        .contains(&compute_skeleton(name))
}

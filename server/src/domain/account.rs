//! Rules for emails and passwords.

use std::ops::RangeInclusive;

use lettre::Address;
use unicode_normalization::UnicodeNormalization;

use super::validation::{InvalidValue, check_length};

const EMAIL_LENGTH: RangeInclusive<usize> = 3..=254;
const PASSWORD_LENGTH: RangeInclusive<usize> = 8..=128;

/// Returns `email` as it is stored and compared: trimmed and in lower case.
pub fn parse_email(email: &str) -> Result<String, InvalidValue> {
    check_length("email", email.trim(), EMAIL_LENGTH)?;
    let email: String = email.trim().to_lowercase().nfc().collect();
    match email.parse::<Address>() {
        Ok(address) if address.domain().contains('.') && !email.contains(char::is_control) => {
            Ok(email)
        }
        _ => Err(InvalidValue::new("email", "must be an email address")),
    }
}

pub fn check_password(field: &'static str, password: &str) -> Result<(), InvalidValue> {
    check_length(field, password, PASSWORD_LENGTH)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parse_email_trims_and_lowercases() {
        assert_eq!(
            parse_email(" Walker@Example.COM\n").unwrap(),
            "walker@example.com"
        );
    }

    #[test]
    fn parse_email_accepts_an_apostrophe_and_a_tag() {
        assert!(parse_email("o'walker+turas@example.com").is_ok());
    }

    #[test]
    fn parse_email_rejects_malformed_addresses() {
        for email in [
            "",
            "walker",
            "walker@example",
            "a b@example.com",
            "a\0@example.com",
            "a@example.com\r\nBcc: b@example.com",
        ] {
            assert!(parse_email(email).is_err(), "accepted {email:?}");
        }
    }

    #[test]
    fn check_password_counts_code_points() {
        assert!(check_password("password", &"🙏".repeat(128)).is_ok());
        assert!(check_password("password", &"🙏".repeat(7)).is_err());
        assert!(check_password("password", &"a".repeat(129)).is_err());
    }
}

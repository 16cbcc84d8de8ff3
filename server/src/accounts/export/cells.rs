use bytes::Bytes;

use crate::error::ApiResult;

pub fn write_csv(
    rows: impl IntoIterator<Item: IntoIterator<Item: AsRef<str>>>,
) -> ApiResult<Bytes> {
    // Quoting every cell keeps a spreadsheet that splits at semicolons from starting a new cell.
    let mut writer = csv::WriterBuilder::new()
        .quote_style(csv::QuoteStyle::Always)
        .terminator(csv::Terminator::CRLF)
        .from_writer(Vec::new());
    for row in rows {
        let cells = row.into_iter().map(|cell| cell.as_ref().to_owned());
        writer.write_record(cells).map_err(anyhow::Error::new)?;
    }
    Ok(writer.into_inner().map_err(anyhow::Error::new)?.into())
}

/// Prefixes an apostrophe to text that a spreadsheet would read as a formula, number or date.
pub fn format_text_cell(text: &str) -> String {
    let trimmed_text = text.trim_start();
    let is_formula = trimmed_text.starts_with(['=', '+', '-', '@', '＝', '＋', '－', '＠']);
    let is_number_or_date = trimmed_text.starts_with(|character: char| character.is_ascii_digit())
        && !trimmed_text
            .contains(|character: char| character.is_alphabetic() && !"eE".contains(character));
    if is_formula || is_number_or_date {
        format!("'{text}")
    } else {
        text.to_owned()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn formulas_numbers_and_dates_get_an_apostrophe() {
        for text in [
            "=1+1",
            "\t=SUM(A1)",
            "+44 20 7946 0958",
            "-2",
            "@home",
            "00123",
            "3/4",
            "1e5",
        ] {
            assert_eq!(format_text_cell(text), format!("'{text}"));
        }
    }

    #[test]
    fn ordinary_text_is_unchanged() {
        for text in ["", "Maria", "4 pm works", "(415) 555-0101"] {
            assert_eq!(format_text_cell(text), text);
        }
    }
}

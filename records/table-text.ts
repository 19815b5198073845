/** A table as tab-separated text, for the clipboard. */

/** A cell stays one cell, and a spreadsheet never takes it for a formula. */
function cellText(cell: string): string {
    return cell.replace(/\s*[\t\r\n]\s*/g, ' ').replace(/^\s*["=+\-@]/, "'$&");
}

export function tableText(rows: readonly (readonly string[])[]): string {
    return rows.map((row) => row.map(cellText).join('\t')).join('\n');
}

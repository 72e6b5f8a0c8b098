// The package ships no types. This declares the part of it that `MonthGrid` uses.
declare module 'react-native-calendar-picker/CalendarPicker/DaysGridView' {
  import { Component, type ReactElement } from 'react';

  export interface GridDay {
    day: number;
    month: number;
    component: ReactElement;
  }

  /** `month` counts from 0. */
  export default class DaysGridView<Extra> extends Component<
    Extra & { year: number; month: number; styles: object }
  > {
    renderDayInCurrentMonth(day: number): GridDay;
  }
}
